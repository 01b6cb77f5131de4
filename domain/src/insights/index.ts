export * from "./activity";
export * from "./approvals";
export * from "./pace";
export * from "./rep-summaries";
export * from "./revenue";
export * from "./target-form";
