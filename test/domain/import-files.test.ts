import { readFileSync } from "node:fs";
import path from "node:path";
import Papa from "papaparse";
import { IMPORT_KINDS, LIMITS, MAX_IMPORT_BYTES, readImport, toCsv } from "@domain";

function readSample(kind) {
  return readFileSync(path.join(__dirname, `../fixtures/imports/${kind}.csv`), "utf8");
}

function readValues(kind, text) {
  const { rows, problems } = readImport(kind, text);
  return { problems, rows: rows.map(({ line, ...values }) => values) };
}

const unparse = (table, options = {}) => Papa.unparse(table, { newline: "\n", ...options });

const VARIANTS = {
  semicolons: (table) => unparse(table, { delimiter: ";" }),
  tabs: (table) => unparse(table, { delimiter: "\t" }),
  "a BOM": (table) => `\uFEFF${unparse(table, { quotes: true })}`,
  "CRLF line ends": (table) => unparse(table, { newline: "\r\n" }),
  "CR line ends": (table) => unparse(table, { newline: "\r" }),
  "upper-case headers": ([header, ...rows]) => unparse([header.map((name) => name.toUpperCase()), ...rows]),
  "a title above the header": (table) =>
    `Products, customers and users\n\n${unparse(table, { delimiter: ";" })}`,
  "a padded title": (table) => unparse([table[0].map((_, index) => (index ? "" : "Name")), ...table]),
  "Excel's separator hint": (table) => `sep=;\n${unparse(table, { delimiter: ";" })}`,
  "empty rows": (table) => unparse(table.flatMap((row) => [row, [], row.map(() => "")])),
  "extra columns": (table) => unparse(table.map((row, index) => [`x${index}`, ...row, ""])),
  "reversed columns": (table) => unparse(table.map((row) => [...row].reverse())),
  "padded cells": (table) => unparse(table.map((row) => row.map((cell) => ` ${cell}\u00a0`))),
  "decomposed accents": (table) => unparse(table).normalize("NFD"),
  "escaped formulas": (table) => toCsv(table),
};

describe.each(IMPORT_KINDS)("the %s sample", (kind) => {
  const sample = readSample(kind);
  const table = Papa.parse(sample.trim()).data;

  test("is read without problems", () => {
    const { rows, problems } = readImport(kind, sample);

    expect(problems).toEqual([]);
    expect(rows).toHaveLength(table.length - 1);
  });

  test.each(Object.keys(VARIANTS))("gives the same values with %s", (variantName) => {
    expect(readValues(kind, VARIANTS[variantName](table))).toEqual(readValues(kind, sample));
  });
});

describe("a file that is refused whole", () => {
  const decodeBytes = (bytes) => new TextDecoder().decode(bytes);
  const buildRows = (rowCount) => Array.from({ length: rowCount }, (_, index) => `S${index},1`).join("\n");

  test.each([
    ["Windows-1252", decodeBytes(Buffer.from("SKU,Name\nA,Tea\nB,Café", "latin1")), 3, "not_utf8"],
    ["UTF-16", decodeBytes(Buffer.from("SKU,Name\nA,Tea", "utf16le")), 1, "not_utf8"],
    ["a workbook", decodeBytes(Buffer.from([0x50, 0x4b, 3, 4, 0x14, 0])), 1, "not_utf8"],
    ["an empty file", "", 1, "no_rows"],
    ["only a header", "SKU,Name,Price\n\n", 1, "no_rows"],
    ["an unclosed quote", 'SKU,Name\nA,Tea\nB,"Big box\nC,Milk', 3, "quote_unclosed"],
  ])("%s", (_, text, line, cause) => {
    expect(readImport("products", text)).toEqual({ rows: [], problems: [{ line, cause }] });
  });

  test("no key column", () => {
    expect(readImport("products", "Price list\nName,Price\nTea,2.00")).toEqual({
      rows: [],
      problems: [{ line: 2, field: "sku", cause: "column_missing" }],
    });
  });

  test("more text than the limit", () => {
    const { problems } = readImport("products", "x".repeat(MAX_IMPORT_BYTES + 1));

    expect(problems).toEqual([{ line: 1, cause: "file_too_large" }]);
  });

  test("one row more than the limit", () => {
    const { problems } = readImport("products", `Title\nSKU,Price\n${buildRows(LIMITS.importRowCount + 1)}`);

    expect(problems).toEqual([{ line: LIMITS.importRowCount + 3, cause: "too_many_rows" }]);
  });

  test("but not exactly as many rows as the limit", () => {
    const { rows } = readImport("products", `Title\nSKU,Price\n${buildRows(LIMITS.importRowCount)}`);

    expect(rows.length).toBe(LIMITS.importRowCount);
  });
});
