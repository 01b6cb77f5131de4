export * from "./columns";
export * from "./export-files";
export * from "./match-keys";
export * from "./read-import";
export * from "./report";
export * from "./rows";
export * from "./run-import";
export * from "./table";
