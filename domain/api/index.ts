export * from "./accounts";
export * from "./errors";
export * from "./sharing";
export * from "./sync";
