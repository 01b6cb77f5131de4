import type { catalog as english } from "../en/catalog";

export const catalog: typeof english = {
  title: "Productos",
  count_one: "{{count, number}} producto",
  count_other: "{{count, number}} productos",
  active: {
    label: "Activos",
    empty: "Aún no hay productos",
    emptyHint: "Importa tu lista de precios o toca + para añadir un producto.",
  },
  archived: {
    label: "Archivados",
    empty: "No hay productos archivados",
    emptyHint: "Archiva un producto cuando dejes de venderlo. Podrás restaurarlo desde aquí.",
  },
  importFile: "Importar un CSV",
  add: "Añadir producto",
  new: "Nuevo producto",
  edit: "Editar producto",
  sku: "SKU",
  skuHint: "El código del producto en el sistema interno.",
  unit: "Unidad",
  unitHint: "Cómo se vende: caja, botella, kg.",
  price: "Precio unitario",
  priceHint: "En {{currency}}. Los pedidos enviados conservan sus precios.",
  archive: "Archivar producto",
  archiveTitle: "¿Archivar «{{name}}»?",
  archiveMessage:
    "Ya no se podrá pedir. Los pedidos enviados lo conservan y puedes restaurarlo cuando quieras.",
  archiveConfirm: "Archivar",
  archivedNotice: "Este producto está archivado y no se puede pedir.",
  wasArchived: "Producto archivado",
  restore: "Restaurar producto",
  wasRestored: "Producto restaurado",
  refusals: {
    sku_taken: "Otro producto ya tiene este SKU. Puede que esté archivado.",
  },
};
