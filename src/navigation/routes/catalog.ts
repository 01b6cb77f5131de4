import { ProductFormScreen } from "@/screens/catalog/product-form-screen";
import { ProductListScreen } from "@/screens/catalog/product-list-screen";
import { ImportScreen } from "@/screens/imports/import-screen";
import type { ImportKind } from "@domain";
import type { RouteTable } from "../types";

export type CatalogParams = {
  Products: undefined;
  ProductForm: { id?: string } | undefined;
  Import: { kind: ImportKind };
};

export const catalogRoutes: RouteTable<CatalogParams> = {
  Products: { component: ProductListScreen, path: "admin/products", roles: ["admin"] },
  ProductForm: { component: ProductFormScreen, path: "admin/product-form", roles: ["admin"] },
  Import: { component: ImportScreen, path: "admin/import/:kind", roles: ["admin"] },
};
