import fc from "fast-check";
import { buildSearchKeys, getSearchKey, matchesSearch } from "@domain";

fc.configureGlobal({ seed: 2027, numRuns: 500 });

/** What a search on the server finds: it queries one stored key, and `matchesSearch` checks the rest. */
function isFoundOnServer(customer, query) {
  const key = getSearchKey(query);
  return (key === null || buildSearchKeys(customer).includes(key)) && matchesSearch(customer, query);
}

test.each([
  ["Panadería del Sol", "panaderia", true],
  ["Panadería del Sol", "sol pan", true],
  ["Panaderia del Sol", " PANADERÍA ", true],
  ["Panadería del Sol", "", true],
  ["Panadería del Sol", "sol luna", false],
  ["Panadería del Sol", "aderia", false],
  ["Kiosk Lange Straße", "strasse", true],
  ["O’Brien & Søn", "o'brien son", true],
  ["O’Brien & Søn", "brien", true],
  ["Supermercados Día", "supermercados", true],
  ["Supermercados Día", "supermercadox", false],
  ["Продукты 24", "прод 24", true],
  ["Shop 24/7", "24/7", true],
  ["Shop 24/7", "24 7", true],
])("name %j and query %j match: %s", (name, query, expected) => {
  expect(isFoundOnServer({ name, phone: "0205550142" }, query)).toBe(expected);
});

test.each([
  ["0205550142", "5550142", true],
  ["0205550142", "(020) 555-01", true],
  ["0205550142", "5550143", false],
  ["+33123456789", "0033 1 23", true],
  ["0033123456789", "+33 1 23 45 67 89", true],
])("phone %j and query %j match: %s", (phone, query, expected) => {
  expect(isFoundOnServer({ name: "Kiosk", phone }, query)).toBe(expected);
});

const wordArbitrary = fc.string({
  unit: fc.constantFrom(..."aBéÑßøİЖς語'-0127"),
  minLength: 1,
  maxLength: 16,
});
const phoneArbitrary = fc.stringMatching(/^\+?\d{7,15}$/);

test("prefixes of a name's words find it, in any order and case", () => {
  fc.assert(
    fc.property(
      fc.array(wordArbitrary, { minLength: 1, maxLength: 3 }),
      fc.integer({ min: 1, max: 16 }),
      (words, prefixLength) => {
        const query = words
          .map((word) => word.slice(0, prefixLength).toUpperCase())
          .reverse()
          .join(" ");

        expect(isFoundOnServer({ name: `Kiosk ${words.join(" ")}` }, `${query} k`)).toBe(true);
      },
    ),
  );
});

test("any run of a phone's digits finds it", () => {
  fc.assert(
    fc.property(phoneArbitrary, fc.nat(6), fc.integer({ min: 1, max: 16 }), (phone, startIndex, length) => {
      expect(isFoundOnServer({ name: "Kiosk", phone }, phone.slice(startIndex, startIndex + length))).toBe(
        true,
      );
    }),
  );
});
