import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import type { FileService } from "./types";

/** Android's document providers report a .csv file as any of these types. */
const CSV_MIME_TYPES = ["text/*", "application/csv", "application/vnd.ms-excel", "application/octet-stream"];

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|#%\r\n\t]/g;

/**
 * Empties the cache directory `directoryName` and returns a reference to a file in it. A file is kept until
 * the next one replaces it, because on Android the receiving app reads it after `shareAsync` has resolved.
 */
function prepareCacheFile(directoryName: "picked" | "shared", fileName: string): File {
  const directory = new Directory(Paths.cache, directoryName);
  if (directory.exists) directory.delete();
  directory.create();
  return new File(directory, fileName.replace(RESERVED_FILE_NAME_CHARACTERS, "-"));
}

export const files: FileService = {
  async pickCsv() {
    const { assets } = await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;

    const file = prepareCacheFile("picked", "import.csv");
    await new File(asset.uri).move(file);
    return { name: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },

  async shareCsv(fileName, text) {
    const file = prepareCacheFile("shared", fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: "text/csv", UTI: "public.comma-separated-values-text" });
  },

  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html });
    const file = prepareCacheFile("shared", fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
};
