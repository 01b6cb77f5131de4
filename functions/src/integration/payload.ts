import { formatDecimalAmount, type Company, type Customer, type Instant, type Order } from "@domain";

/** The body of a push. docs/integration.md describes it for the internal system's developers. */
export interface OrderPayload {
  id: string;
  number: string | null;
  submitted_at: string | null;
  approved_at: string | null;
  customer: Pick<Customer, "id" | "code" | "name" | "phone" | "address">;
  currency: string;
  lines: {
    sku: string;
    name: string;
    unit: string;
    qty: number;
    unit_price: string;
    discount_pct: string;
    line_total: string;
  }[];
  subtotal: string;
  discount_total: string;
  total: string;
}

function formatInstant(instant: Instant | null): string | null {
  return instant === null ? null : new Date(instant).toISOString();
}

export function buildOrderPayload(order: Order, customer: Customer | null, company: Company): OrderPayload {
  return {
    id: order.id,
    number: order.number,
    submitted_at: formatInstant(order.submitted_at),
    approved_at: formatInstant(order.decided_at),
    customer: {
      id: order.customer_id,
      code: customer?.code ?? null,
      name: customer?.name ?? order.customer_name,
      phone: customer?.phone ?? "",
      address: customer?.address ?? "",
    },
    currency: company.currency,
    lines: order.lines.map((line) => ({
      sku: line.sku,
      name: line.name,
      unit: line.unit,
      qty: line.qty,
      unit_price: formatDecimalAmount(line.unit_price),
      discount_pct: line.discount_pct.toFixed(2),
      line_total: formatDecimalAmount(line.line_total),
    })),
    subtotal: formatDecimalAmount(order.subtotal),
    discount_total: formatDecimalAmount(order.discount_total),
    total: formatDecimalAmount(order.total),
  };
}
