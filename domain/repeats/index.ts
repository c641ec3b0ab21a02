export * from "./occurrences";
export * from "./schedule";
export * from "./ticks";
