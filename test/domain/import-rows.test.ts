import { invert } from "es-toolkit";
import { imports as english } from "@/locales/en/imports";
import { imports as spanish } from "@/locales/es/imports";
import {
  buildImportReport,
  buildProblemsCsv,
  buildTemplateCsv,
  guessColumns,
  IMPORT_KINDS,
  readImport,
  readImportTable,
} from "@domain";

const readProduct = (row) => readImport("products", `SKU;Name;Price\n${row}`);

describe("column matching", () => {
  test("ignores case, spacing and units in header names", () => {
    const header = ["Item_No", "UnitsInStock", "ProductName", "SALES UNIT", "Cost price", "Unit price (€)"];

    expect(guessColumns("products", header)).toEqual({ sku: 0, name: 2, unit: 3, unit_price: 5 });
  });

  test("prefers the more specific of two candidates", () => {
    expect(guessColumns("products", ["ID", "Description", "SKU", "Name"])).toEqual({ sku: 2, name: 3 });
  });

  test("knows Spanish names", () => {
    const header = ["Código de cliente", "Razón social", "Teléfono", "Vendedor"];

    expect(guessColumns("customers", header)).toEqual({ code: 0, name: 1, phone: 2, owner: 3 });
  });

  test("uses the given mapping for a header with unknown names", () => {
    const text = "Hinnasto\nTunnus;Nimi;Hinta\nA;Kahvi, tumma;4,50";

    const { rows } = readImport("products", text, { columns: { sku: 0, name: 1, unit_price: 2 } });

    expect(rows).toEqual([{ line: 3, sku: "A", name: "Kahvi, tumma", unit_price: 450 }]);
  });

  test("leaves out a field whose column the file lacks", () => {
    expect(readProduct("A;Tea;2")).toStrictEqual({
      rows: [{ line: 2, sku: "A", name: "Tea", unit_price: 200 }],
      problems: [],
    });
  });
});

describe("cells", () => {
  test.each([
    ["12,99", 1_299],
    ["$1,234.50", 123_450],
    ["1.234,50 €", 123_450],
    ["0", 0],
  ])("price %s is %i cents", (price, cents) => {
    expect(readProduct(`A;Tea;${price}`).rows).toMatchObject([{ unit_price: cents }]);
  });

  test.each([
    ["", "required"],
    ["n/a", "amount_invalid"],
    ["-5", "amount_invalid"],
    ["1,234", "amount_ambiguous"],
  ])("price '%s' is the problem %s", (price, cause) => {
    expect(readProduct(`A;Tea;${price}`)).toMatchObject({
      rows: [],
      problems: [{ line: 2, field: "unit_price", cause }],
    });
  });

  test.each(["007", "'007", '="007"'])("SKU %s keeps its leading zeros", (sku) => {
    expect(readProduct(`${sku};Tea;2`).rows).toMatchObject([{ sku: "007" }]);
  });

  test("a name keeps its leading apostrophe", () => {
    expect(readProduct("A;'90s mix;2").rows).toMatchObject([{ name: "'90s mix" }]);
  });

  test("a phone keeps its leading zero", () => {
    const { rows } = readImport("customers", "Name,Phone\nDeli,(020) 555-0142");

    expect(rows).toEqual([{ line: 2, name: "Deli", phone: "0205550142" }]);
  });

  test.each(["4.42056E+11", "2055501420.0"])("phone %s was reformatted by a spreadsheet", (value) => {
    const { problems } = readImport("customers", `Name,Phone\nDeli,${value}`);

    expect(problems).toEqual([{ line: 2, field: "phone", value, cause: "number_reformatted" }]);
  });

  test("a cell of many megabytes is an ordinary problem", () => {
    const { problems } = readImport("customers", `Name,Phone\nDeli,${"1".repeat(19_000_000)}`);

    expect(problems.map(({ cause }) => cause)).toEqual(["phone_invalid"]);
  });

  test("an empty optional cell gives no value", () => {
    const { rows } = readImport("customers", "Name,Phone,Notes\nDeli,0205550142,");

    expect(rows[0]).not.toHaveProperty("notes");
  });

  test("each refused cell of a row is named", () => {
    const { problems } = readImport("customers", `Name,Phone,Type\n${"x".repeat(201)},+123,Hotel`);

    expect(problems.map(({ cause }) => cause)).toEqual(["name_too_long", "phone_invalid", "type_unknown"]);
  });

  test.each([
    ["First name,Last name", "Ana,Roca"],
    ["Nombre,Apellidos", "Ana,Roca"],
    ["Name,Surname", "Ana,Roca"],
    ["Name,Surname", "Ana Roca,Roca"],
  ])("columns %s with %s give the full name", (header, cells) => {
    const { rows } = readImport("users", `${header},Email\n${cells},Ana@Example.com`);

    expect(rows).toEqual([{ line: 2, full_name: "Ana Roca", email: "ana@example.com" }]);
  });
});

describe("rows", () => {
  test.each(["A,Tea,12,50,box", "A,Tea,12,50,"])("%s has more cells than the header", (row) => {
    expect(readImport("products", `SKU,Name,Price,Unit\n${row}\nB,Milk,1.00,l`)).toMatchObject({
      rows: [{ sku: "B" }],
      problems: [{ line: 2, cause: "too_many_cells" }],
    });
  });

  test("a value under the header's padding is an extra cell", () => {
    expect(readImport("products", "SKU,Name,Price,\nA,Tea,12,50\nB,Milk,1.00,")).toMatchObject({
      rows: [{ sku: "B" }],
      problems: [{ line: 2, cause: "too_many_cells" }],
    });
  });

  test("a line number counts titles, empty rows and line breaks inside cells", () => {
    const text = 'Customers\r\n\r\nName,Phone,Notes\r\nDeli,0205550142,"one\r\ntwo"\r\n\r\nKiosk,12';

    expect(readImport("customers", text)).toMatchObject({
      rows: [{ line: 4, notes: "one\ntwo" }],
      problems: [{ line: 7, cause: "phone_invalid" }],
    });
  });

  test("a repeated SKU names the line that is imported", () => {
    expect(readProduct("abc;Tea;2\nABC;Green tea;3")).toMatchObject({
      rows: [{ name: "Tea" }],
      problems: [{ line: 3, cause: "duplicate_row", other_line: 2 }],
    });
  });

  test("a customer without a code duplicates one with the same phone and name", () => {
    const { problems } = readImport("customers", "Code,Name,Phone\n,Café,+3312345678\nC1,CAFE,003312345678");

    expect(problems).toEqual([{ line: 2, cause: "duplicate_row", other_line: 3 }]);
  });

  test("customers with different codes may share a phone and a name", () => {
    const { rows } = readImport("customers", "Code,Name,Phone\nC1,Chain,0205550142\nC2,Chain,0205550142");

    expect(rows).toHaveLength(2);
  });
});

describe("the file of problem rows", () => {
  const text = "Name;Phone;Type\nDeli;0205550142;Retailer\n=Kiosk;+3312345678;Hotel";
  const table = readImportTable("customers", text);
  const report = buildImportReport(table, readImport("customers", text).problems, [
    { line: 2, status: "added" },
  ]);
  const problemsCsv = buildProblemsCsv(table.header, report.skipped, {
    lineHeader: "Line",
    problemHeader: "Problem",
    describeProblem: ({ cause }) => cause,
  });

  test("has each skipped row with its line and cause, and no formula", () => {
    expect(problemsCsv).toBe(
      `\uFEFFLine,Problem,Name,Phone,Type\r\n3,type_unknown,"'=Kiosk","'+3312345678",Hotel`,
    );
  });

  test("can be corrected and imported", () => {
    const { rows } = readImport("customers", problemsCsv.replace("Hotel", "Other"));

    expect(rows).toEqual([{ line: 2, name: "=Kiosk", phone: "+3312345678", type: "other" }]);
  });
});

describe.each([
  ["English", english],
  ["Spanish", spanish],
])("the %s template", (_, { fields: labels }) => {
  test.each(IMPORT_KINDS)("for %s has every column matched to its own field", (kind) => {
    const header = buildTemplateCsv(kind, (field) => labels[field])
      .trim()
      .split(",");

    const fieldByIndex = invert(guessColumns(kind, header));

    expect(header.map((_, index) => labels[fieldByIndex[index]])).toEqual(header);
  });
});
