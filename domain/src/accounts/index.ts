export * from "./company";
export * from "./deletion";
export * from "./open-work";
export * from "./password";
export * from "./redaction";
export * from "./user";
