export { overridesSourceSchema, readOverrides, type StopOverride } from "./readOverrides";
