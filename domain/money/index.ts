export * from "./budgets";
export * from "./currencies";
export * from "./formatAmount";
export * from "./parseAmount";
export * from "./summary";
export * from "./totals";
