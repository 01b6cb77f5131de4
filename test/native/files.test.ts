import { getDocumentAsync } from "expo-document-picker";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { files } from "@/services/files";
import { File, fileContents, Paths } from "./support/file-system-mock";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-print", () => ({ printToFileAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

printToFileAsync.mockImplementation(async ({ html }) => {
  const file = new File(Paths.cache, "Print", "output.pdf");
  file.write(`PDF of ${html}`);
  return { uri: file.uri };
});

function pickFile(name, content) {
  const file = new File(Paths.cache, "DocumentPicker", name);
  file.write(content);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ name, uri: file.uri }] });
  return files.pickCsv();
}

function getSharedFile() {
  const [uri, { mimeType }] = shareAsync.mock.lastCall;
  return { uri, mimeType, text: new File(uri).textSync() };
}

test("returns null when the user cancels the picker", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await files.pickCsv()).toBeNull();
});

test("returns a picked file's bytes without decoding them", async () => {
  const bytes = Buffer.from("Peña", "latin1");
  const pickedFile = await pickFile("clientes.csv", bytes);

  expect(pickedFile).toMatchObject({ name: "clientes.csv", byteCount: 4 });
  expect(await pickedFile.readBytes()).toEqual(bytes);
});

test("shares a CSV file under its name, with its byte order mark", async () => {
  await files.shareCsv("report.csv", "\uFEFFrep,total");
  expect(getSharedFile()).toEqual({
    uri: "file:///cache/shared/report.csv",
    mimeType: "text/csv",
    text: "\uFEFFrep,total",
  });
});

test("shares a PDF file under its name", async () => {
  await files.sharePdf("ORD-202701-0001.pdf", "<h1>Order</h1>");
  expect(getSharedFile()).toEqual({
    uri: "file:///cache/shared/ORD-202701-0001.pdf",
    mimeType: "application/pdf",
    text: "PDF of <h1>Order</h1>",
  });
});

test("replaces path separators in a file name", async () => {
  await files.shareCsv("North/East: visits.csv", "");
  expect(getSharedFile().uri).toBe("file:///cache/shared/North-East- visits.csv");
});

test("keeps only the last shared file", async () => {
  await files.shareCsv("first.csv", "");
  await files.sharePdf("second.pdf", "");
  expect([...fileContents.keys()]).toEqual(["file:///cache/shared/second.pdf"]);
});

test("keeps only the last picked file", async () => {
  await pickFile("first.csv", "first");
  await pickFile("second.csv", "second");
  expect([...fileContents.values()].map(String)).toEqual(["second"]);
});
