export * from "./csv-table";
export * from "./periods";
export * from "./record-tables";
export * from "./report";
export * from "./summary-table";
