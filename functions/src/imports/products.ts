import { randomUUID } from "node:crypto";
import { pick } from "es-toolkit";
import { foldText, type ImportDefaults } from "@domain";
import type { CallContext } from "../lib/context";
import { commitRows, type CommitPolicy } from "./commit-rows";
import { planRows, requireValue, type Importer } from "./plan";
import { queryByValues } from "./query-by-values";

export function createProductImporter({ database }: CallContext, defaults: ImportDefaults): Importer {
  const policy: CommitPolicy<"products"> = {
    kind: "products",
    buildRecord: (row, current) => ({
      id: current?.id ?? randomUUID(),
      active: current?.active ?? true,
      sku: requireValue("sku", current?.sku ?? row.sku),
      name: requireValue("name", row.name ?? current?.name),
      unit_price: requireValue("unit_price", row.unit_price ?? current?.unit_price),
      unit: requireValue("unit", row.unit ?? current?.unit ?? defaults.unit),
    }),
    getLabel: (product) => product.name,
    getValues: (product) => pick(product, ["name", "unit", "unit_price"]),
  };

  return {
    async previewRows(rows) {
      const skuKeys = rows.map(({ sku }) => sku && foldText(sku));
      const products = await queryByValues(
        database,
        { collection: "products", filters: [] },
        "sku_key",
        skuKeys,
      );
      return planRows(policy, rows, products);
    },
    writeRows: (rows) => commitRows(database, policy, rows),
  };
}
