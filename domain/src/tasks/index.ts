export * from "./task-form";
export * from "./task-lists";
