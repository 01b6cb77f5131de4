import { mapQueryState, type QueryState } from "@/lib/query-state";
import { buildProductIndex, type Product, type ProductIndex } from "@domain";
import { useWorkingSet } from "./data/use-working-set";

/** Shared by every screen, so that the index is rebuilt only when the products change. */
const indexes = new WeakMap<Product[], ProductIndex>();

function getProductIndex(products: Product[]): ProductIndex {
  const index = indexes.get(products) ?? buildProductIndex(products);
  indexes.set(products, index);
  return index;
}

export function useProductIndex(): QueryState<ProductIndex> {
  return mapQueryState(useWorkingSet("products"), getProductIndex);
}
