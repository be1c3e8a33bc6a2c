export * from "./assertLineCount";
export * from "./choiceCells";
export * from "./numberCells";
export * from "./parseSpreadsheet";
export * from "./readTable";
export { normalizeLabel, type TableColumns } from "./tableColumns";
export * from "./TableRow";
