export * from "./activity";
export * from "./pace";
