export * from "./check-in";
export * from "./plans";
export * from "./quiet-customers";
export * from "./round";
