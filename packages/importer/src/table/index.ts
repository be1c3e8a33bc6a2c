export * from "./assertLineCount";
export * from "./choiceCells";
export * from "./dateCells";
export * from "./numberCells";
export * from "./readSpreadsheet";
export * from "./readTable";
export { normaliseLabel, type TableColumns } from "./tableColumns";
export * from "./TableRow";
