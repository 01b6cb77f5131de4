import { z } from "zod";
import { idSchema } from "../fields";
import { productFieldsSchema, type Product } from "../records/product";
import type { CallableContracts } from "./contract";

export type CatalogRefusalReason = "sku_taken";

const productOutputSchema = z.custom<Product>();

export const catalogCallables = {
  /** Creates or edits. The caller generates a new product's id, so that a repeated call creates one product. */
  saveProduct: {
    roles: ["admin"],
    input: productFieldsSchema.extend({ product_id: idSchema }),
    output: productOutputSchema,
  },
  /** Archives or restores. */
  setProductActive: {
    roles: ["admin"],
    input: z.object({ product_id: idSchema, active: z.boolean() }),
    output: productOutputSchema,
  },
} satisfies CallableContracts;
