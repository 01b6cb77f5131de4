export * from "./deletion";
export * from "./open-work";
export * from "./redaction";
export * from "./user";
