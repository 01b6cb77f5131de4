import Papa from "papaparse";
import { toCsv } from "@domain";

test("a file starts with a byte order mark and quotes separators", () => {
  expect(
    toCsv([
      ["Sol, S.L.", 'The "Hub"'],
      ["007", -5],
    ]),
  ).toBe('\uFEFF"Sol, S.L.","The ""Hub"""\r\n007,-5');
});

test.each(["=1+1", "+33123456789", "-2+3", "@home", "\tx", " =1", "=1\nsecond line"])(
  "the text %j does not become a formula",
  (text) => {
    expect(Papa.parse(toCsv([[text]]), { delimiter: "," }).data).toEqual([[`'${text}`]]);
  },
);
