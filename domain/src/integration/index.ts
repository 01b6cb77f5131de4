export * from "./order-sync";
export * from "./sync-outcome";
