export * from "./channels";
export * from "./message-draft";
export * from "./timeline";
