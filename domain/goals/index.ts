export * from "./balances";
export * from "./history";
export * from "./plans";
export * from "./progress";
export * from "./splits";
