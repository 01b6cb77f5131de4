export { expect } from "@playwright/test";
export { allowConsoleErrors } from "./console-errors";
export * from "./controls";
export * from "./files";
export * from "./fixtures";
export * from "./phone";
