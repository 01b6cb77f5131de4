import type { importCallables, ImportDefaults, ImportKind } from "@domain";
import type { CallableHandlers, CallContext } from "../lib/context";
import { createCustomerImporter } from "./customers";
import type { Importer } from "./plan";
import { createProductImporter } from "./products";
import { createUserImporter } from "./users";

type ImporterFactory = (context: CallContext, defaults: ImportDefaults) => Importer;

const IMPORTER_FACTORIES: Record<ImportKind, ImporterFactory> = {
  products: createProductImporter,
  customers: createCustomerImporter,
  users: createUserImporter,
};

export const importHandlers: CallableHandlers<typeof importCallables> = {
  async previewImportRows({ kind, rows, defaults }, context) {
    const plans = await IMPORTER_FACTORIES[kind](context, defaults).previewRows(rows);
    return plans.map(({ outcome }) => outcome);
  },

  async importRows({ kind, rows, defaults }, context) {
    const plans = await IMPORTER_FACTORIES[kind](context, defaults).writeRows(rows);
    return plans.map(({ outcome }) => outcome);
  },
};
