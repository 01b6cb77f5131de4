import { sortBy } from "es-toolkit";
import type { Product } from "../records/product";
import { foldText, getQueryWords, getSearchWords, matchesWords } from "../search";

export interface ProductIndex {
  productsById: ReadonlyMap<string, Product>;
  /** The products, archived ones included, whose name and SKU match `query`, by name. */
  searchProducts: (query: string) => Product[];
}

/** Folds every name once, so that a keystroke only compares prefixes. */
export function buildProductIndex(products: readonly Product[]): ProductIndex {
  const entries = sortBy(
    products.map((product) => ({
      product,
      sortKey: foldText(product.name),
      words: getSearchWords(`${product.name} ${product.sku}`),
    })),
    ["sortKey"],
  );
  return {
    productsById: new Map(products.map((product) => [product.id, product])),
    searchProducts(query) {
      const queryWords = getQueryWords(query);
      return entries.filter(({ words }) => matchesWords(words, queryWords)).map(({ product }) => product);
    },
  };
}
