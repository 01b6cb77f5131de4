export * from "./check-in";
export * from "./round";
