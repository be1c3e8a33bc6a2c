export {
  overridesSourceSchema,
  parseOverrides,
  readOverrides,
  type StopOverride,
} from "./readOverrides";
