export * from "./Overlay";
export * from "./RecordSet";
export * from "./kinds";
export * from "./order";
export * from "./schemas";
export * from "./types";
export * from "./values";
