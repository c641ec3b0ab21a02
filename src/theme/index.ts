export * from "./layout";
export * from "./palette";
export * from "./scales";
export * from "./themed";
