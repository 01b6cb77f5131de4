export * from "./order-form";
export * from "./product-search";
