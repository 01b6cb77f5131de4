export const catalog = {
  refusals: {
    sku_taken: "sku_taken",
  },
};
