export * from "./access";
export * from "./applyEdit";
export * from "./categoryPlans";
export * from "./changes";
export * from "./prepare";
export * from "./refile";
export * from "./rules";
export * from "./undo";
