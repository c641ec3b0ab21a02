export * from "./access";
export * from "./applyEdit";
export * from "./changes";
export * from "./rules";
export * from "./undo";
