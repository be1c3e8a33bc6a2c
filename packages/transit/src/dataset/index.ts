export * from "./Dataset";
export type { DatasetMetadata } from "./datasetFormat";
export * from "./encodeDataset";
export type { Section, SectionDefinition, SectionInput } from "./section";
export { type EncodedSection, encodeSection } from "./sectionCodec";
export * from "./StringColumn";
