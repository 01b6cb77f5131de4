import { z } from "zod";
import { centsSchema, codeSchema, nameSchema } from "../fields";

export const productFieldsSchema = z.object({
  sku: codeSchema,
  name: nameSchema,
  unit: nameSchema,
  unit_price: centsSchema,
});
export type ProductFields = z.infer<typeof productFieldsSchema>;

export interface Product extends ProductFields {
  id: string;
  /** False when archived. Products are never deleted. */
  active: boolean;
}
