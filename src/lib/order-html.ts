import { compact, escape } from "es-toolkit";
import type { TFunction } from "i18next";
import type { Customer, Order } from "@domain";
import { joinDetails, type Formatter } from "./format";

const STYLES = `
  @page { margin: 16mm }
  body { font: 11pt sans-serif; color: #262626 }
  h1 { color: #166534; margin: 0 }
  h3 { margin: 20pt 0 4pt }
  p { margin: 2pt 0 }
  table { width: 100%; margin-top: 20pt; border-collapse: collapse }
  tr { break-inside: avoid }
  th, td { padding: 6pt; border-bottom: 1px solid #d4d4d4; text-align: right }
  th:first-child, td:first-child { padding-left: 0; text-align: left }
  .totals { width: 45%; margin-left: auto }
  .totals tr:last-child { font-size: 14pt; font-weight: bold }
`;

interface OrderDocument {
  order: Order;
  /** Null when the customer was deleted or handed over. */
  customer: Customer | null;
  companyName: string;
  repName: string;
  formatter: Formatter;
  t: TFunction;
}

/** The only place where text enters the document, so that all of it is escaped. */
function renderElements(tag: string, ...texts: string[]): string {
  return texts.map((text) => `<${tag}>${escape(text)}</${tag}>`).join("");
}

function renderRows(cellTag: "th" | "td", rows: string[][]): string {
  return rows.map((cells) => `<tr>${renderElements(cellTag, ...cells)}</tr>`).join("");
}

/** The order confirmation that is printed to PDF. */
export function buildOrderHtml({
  order,
  customer,
  companyName,
  repName,
  formatter,
  t,
}: OrderDocument): string {
  const { formatMoney, formatNumber } = formatter;
  const headings = [
    t("orders.product"),
    t("orders.quantity"),
    t("orders.unitPrice"),
    t("orders.discount"),
    t("orders.total"),
  ];
  const lineRows = order.lines.map((line) => [
    joinDetails(line.name, line.sku),
    formatNumber(line.qty),
    `${formatMoney(line.unit_price)} / ${line.unit}`,
    `${formatNumber(line.discount_pct)}%`,
    formatMoney(line.line_total),
  ]);
  const totalRows = [
    [t("orders.subtotal"), formatMoney(order.subtotal)],
    [t("orders.discount"), formatMoney(order.discount_total)],
    [t("orders.total"), formatMoney(order.total)],
  ];

  return [
    `<!DOCTYPE html><meta charset="utf-8"><style>${STYLES}</style>`,
    renderElements("h1", companyName),
    renderElements("h2", t("orders.confirmation", { number: order.number })),
    renderElements("p", joinDetails(order.day, t(`orders.statuses.${order.status}`), repName)),
    renderElements("h3", order.customer_name),
    renderElements("p", ...compact([customer?.code, customer?.address, customer?.phone])),
    `<table><thead>${renderRows("th", [headings])}</thead>${renderRows("td", lineRows)}</table>`,
    `<table class="totals">${renderRows("td", totalRows)}</table>`,
  ].join("\n");
}
