import type { RouteTable } from "../types";

export type CatalogParams = { Products: undefined; Import: { kind: "products" | "customers" | "users" } };

export const catalogRoutes = {} as RouteTable<CatalogParams>;
