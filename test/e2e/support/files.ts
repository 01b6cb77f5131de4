import { readFile } from "node:fs/promises";
import type { FrameLocator, Locator, Page } from "@playwright/test";

/** Presses `button` and answers the file picker that it opens. */
export async function pickFile(button: Locator, name: string, content: string | Uint8Array): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(content) });
}

/** Presses `button` and returns the CSV file that it shares. */
export async function readSharedCsv(button: Locator): Promise<{ name: string; text: string }> {
  const [download] = await Promise.all([button.page().waitForEvent("download"), button.click()]);
  return { name: download.suggestedFilename(), text: await readFile(await download.path(), "utf8") };
}

/** The document that was last shared as a PDF. It is hidden, so assert on its text. */
export function getSharedPdf(page: Page): FrameLocator {
  return page.frameLocator("#printed-document");
}
