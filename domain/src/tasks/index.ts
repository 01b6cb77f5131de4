export * from "./task-form";
export * from "./task-lists";
export * from "./task-moves";
export * from "./wall-time";
