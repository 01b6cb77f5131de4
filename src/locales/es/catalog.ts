import type { catalog as english } from "../en/catalog";

export const catalog: typeof english = {
  refusals: {
    sku_taken: "sku_taken",
  },
};
