export * from "./days";
export * from "./years";
export * from "./zones";
