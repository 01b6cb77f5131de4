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

test.each(["a;=1+1", "a\t=1+1"])("the text %j stays one cell under another delimiter", (text) => {
  expect(toCsv([[text]])).toBe(`\uFEFF"${text}"`);
});

test("a decimal comma changes the delimiter and the numbers, but no text", () => {
  expect(toCsv([["Water 1.5 l", 1234.5, -0.25, 3]], ",")).toBe('\uFEFFWater 1.5 l;"1234,5";"-0,25";3');
});
