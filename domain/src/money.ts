import { sumBy } from "es-toolkit";
import { LIMITS } from "./limits";

/** A whole number of hundredths of the company's currency. */
export type Cents = number;

interface PriceableLine {
  qty: number;
  unit_price: Cents;
  discount_pct: number;
}

export interface OrderTotals {
  subtotal: Cents;
  discount_total: Cents;
  total: Cents;
}

interface PricedOrder<Line> extends OrderTotals {
  lines: (Line & { line_total: Cents })[];
}

const UNITS_PER_PERCENT = 1_000_000;
const UNITS_PER_WHOLE = BigInt(100 * UNITS_PER_PERCENT);

/** Rounds half up, in integers: floating point makes 30 × 21.05 at 5% off one cent too small. */
export function computeLineTotal(line: PriceableLine): Cents {
  const payableUnits = UNITS_PER_WHOLE - BigInt(Math.round(line.discount_pct * UNITS_PER_PERCENT));
  const scaledTotal = BigInt(line.qty) * BigInt(line.unit_price) * payableUnits;
  return Number((scaledTotal + UNITS_PER_WHOLE / 2n) / UNITS_PER_WHOLE);
}

export function priceOrder<Line extends PriceableLine>(lines: readonly Line[]): PricedOrder<Line> {
  const pricedLines = lines.map((line) => ({ ...line, line_total: computeLineTotal(line) }));
  const subtotal = sumBy(lines, (line) => line.qty * line.unit_price);
  const total = sumBy(pricedLines, (line) => line.line_total);
  return { lines: pricedLines, subtotal, discount_total: subtotal - total, total };
}

export type AmountProblem = "amount_invalid" | "amount_ambiguous" | "amount_too_large";
type AmountReading = { cents: Cents } | { problem: AmountProblem };

const CURRENCY_MARK = /^(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})|(?:[A-Z]{0,3}\p{Sc}|[A-Z]{3})$/gu;
const CURRENCY_ABBREVIATION = /^(?:Bs|Fr|kr|RM|Rp|Rs|S\/)\.?|(?:Bs|Ft|Kč|kr|lei|zł)\.?$/;
/** "99¢" and "50K€" are not in whole units of the currency. */
const SCALED_CURRENCY_MARK = /\d\s*(?:¢|[KM]\p{Sc})/u;
/** "1,234" and "1.234" are a thousand in one convention and a little over one in the other. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
/** Both capture the whole part, its grouping mark, which is the same throughout, and the fraction. */
const DECIMAL_POINT_NUMBER = /^(\d*|[1-9]\d{0,2}([, '’])(?:\d{2,3}\2)*\d{3})(?:\.(\d{0,2})0*)?$/;
const DECIMAL_COMMA_NUMBER = /^(\d*|[1-9]\d{0,2}([. '’])(?:\d{3}\2)*\d{3})(?:,(\d{0,2})0*)?$/;

/** Reads an amount typed with either decimal separator, optional grouping and an optional currency mark. */
export function readAmount(text: string): AmountReading {
  if (SCALED_CURRENCY_MARK.test(text)) return { problem: "amount_invalid" };

  const numberText = text
    .trim()
    .replace(CURRENCY_MARK, "")
    .replace(CURRENCY_ABBREVIATION, "")
    .trim()
    .replace(/\s/g, " ");
  if (AMBIGUOUS_NUMBER.test(numberText)) return { problem: "amount_ambiguous" };

  const match = DECIMAL_POINT_NUMBER.exec(numberText) ?? DECIMAL_COMMA_NUMBER.exec(numberText);
  if (!match || !/\d/.test(numberText)) return { problem: "amount_invalid" };

  const [, wholePart = "", , fractionPart = ""] = match;
  const cents = Number(wholePart.replace(/\D/g, "") + fractionPart.padEnd(2, "0"));
  return cents > LIMITS.amountCents ? { problem: "amount_too_large" } : { cents };
}

export function parseAmount(text: string): Cents | null {
  const reading = readAmount(text);
  return "cents" in reading ? reading.cents : null;
}

/** Reads a percentage with up to two decimals, such as "12,5" or "10 %". Empty text is 0. */
export function parsePercentage(text: string): number | null {
  const numberText = text.replace("%", "").trim().replace(",", ".");
  return /^(\d+\.?|\d*\.\d{1,2})?$/.test(numberText) ? Number(numberText) : null;
}

/** The locale-independent form, "1234.50", for files, payloads and editable fields. */
export function formatDecimalAmount(cents: Cents): string {
  return (cents / 100).toFixed(2);
}
