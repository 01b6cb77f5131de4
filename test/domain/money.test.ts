import { range, sumBy } from "es-toolkit";
import fc from "fast-check";
import {
  formatDecimalAmount,
  LIMITS,
  orderLineFieldsSchema,
  parseAmount,
  parsePercentage,
  priceOrder,
  readAmount,
} from "@domain";

fc.configureGlobal({ seed: 2027, numRuns: 500 });

describe("priceOrder", () => {
  test.each([
    [30, 2_105, 5, 59_993],
    [50, 26_500, 13.3, 1_148_775],
    [1, 10_000, 12.5, 8_750],
    [1, 10, 5, 10],
    [1, LIMITS.amountCents, 0.01, 999_899_999_999],
  ])("%d × %d cents at %d percent off is %d", (qty, unit_price, discount_pct, expected) => {
    expect(priceOrder([{ qty, unit_price, discount_pct }]).total).toBe(expected);
  });

  test("3 × 100.00 at 10% off and 1 × 50.00 is 320.00", () => {
    const lines = [
      { qty: 3, unit_price: 10_000, discount_pct: 10 },
      { qty: 1, unit_price: 5_000, discount_pct: 0 },
    ];

    expect(priceOrder(lines)).toMatchObject({ subtotal: 35_000, discount_total: 3_000, total: 32_000 });
  });

  const lineArbitrary = fc.record({
    qty: fc.integer({ min: 1, max: LIMITS.quantity }),
    unit_price: fc.nat(100_000_000),
    discount_pct: fc.nat(2_000).map((basisPoints) => basisPoints / 100),
  });

  test("a line total is the nearest cent, with halves rounded up", () => {
    fc.assert(
      fc.property(lineArbitrary, (line) => {
        const exactTotal =
          BigInt(line.qty * line.unit_price) * BigInt(10_000 - Math.round(line.discount_pct * 100));

        const roundingError = BigInt(priceOrder([line]).total) * 10_000n - exactTotal;

        expect(Number(roundingError)).toBeGreaterThan(-5_000);
        expect(Number(roundingError)).toBeLessThanOrEqual(5_000);
      }),
    );
  });

  test("the total is the sum of the rounded lines, and the subtotal less the discount", () => {
    fc.assert(
      fc.property(fc.array(lineArbitrary), (lines) => {
        const order = priceOrder(lines);

        expect(order.total).toBe(sumBy(lines, (line) => priceOrder([line]).total));
        expect(order.total).toBe(order.subtotal - order.discount_total);
      }),
    );
  });
});

describe("reading an amount", () => {
  test.each([
    ["12,99", 1_299],
    ["12.9", 1_290],
    ["1,234.50", 123_450],
    ["1.234,50", 123_450],
    ["1 234,5", 123_450],
    ["1,234,567", 123_456_700],
    [".5", 50],
    ["7.", 700],
    ["0", 0],
    ["18.0000", 1_800],
    [" $12.99 ", 1_299],
    ["12,99 €", 1_299],
    ["EUR 12", 1_200],
    ["$12.50 MXN", 1_250],
    ["12,50 HK$", 1_250],
    ["12,50 zł", 1_250],
    ["12,50 kr.", 1_250],
    ["S/ 12.50", 1_250],
    ["Rs.50", 5_000],
  ])("%j is %d cents", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  test.each([
    ["1,234", "amount_ambiguous"],
    ["1.000", "amount_ambiguous"],
    ["10000000000", "amount_too_large"],
    ["99¢", "amount_invalid"],
    ["50K€", "amount_invalid"],
    ["1,5 M€", "amount_invalid"],
    ...["", ".", "$", "-5", "1e3", "12.3456", "0,125", "1,2,3", "12 34", "free"].map((text) => [
      text,
      "amount_invalid",
    ]),
  ])("%j is refused with %s", (text, problem) => {
    expect(readAmount(text)).toEqual({ problem });
  });

  test.each([
    ["1 234,500", 123_450],
    ["1 234,567", null],
  ])("the comma of %j is not a second grouping mark", (text, expected) => {
    expect(parseAmount(text)).toBe(expected);
  });

  const centsArbitrary = fc.integer({ min: 0, max: LIMITS.amountCents });

  test.each(["en-US", "en-IN", "es-ES", "de-DE", "de-CH", "fr-FR"])(
    "any amount formatted for %s is read back",
    (locale) => {
      const format = new Intl.NumberFormat(locale, { style: "currency", currency: "EUR" });

      fc.assert(
        fc.property(centsArbitrary, (cents) => {
          expect(parseAmount(format.format(cents / 100))).toBe(cents);
        }),
      );
    },
  );

  test("any result of formatDecimalAmount is read back", () => {
    fc.assert(
      fc.property(centsArbitrary, (cents) => {
        expect(parseAmount(formatDecimalAmount(cents))).toBe(cents);
      }),
    );
  });
});

describe("reading a discount", () => {
  test.each([
    ["12,5", 12.5],
    ["10 %", 10],
    ["", 0],
    ["12.345", null],
    ["-1", null],
    [".", null],
  ])("%j is %s", (text, expected) => {
    expect(parsePercentage(text)).toBe(expected);
  });

  test("every hundredth from 0 to 20 is valid", () => {
    const discounts = range(2_001).map((basisPoints) => basisPoints / 100);

    expect(
      discounts.filter((discount) => orderLineFieldsSchema.shape.discount_pct.safeParse(discount).error),
    ).toEqual([]);
  });
});
