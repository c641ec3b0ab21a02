export * from "./currencies";
export * from "./formatAmount";
export * from "./parseAmount";
export * from "./totals";
