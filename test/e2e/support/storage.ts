import type { Page } from "@playwright/test";
import { delay } from "es-toolkit";

const POLL_INTERVAL_MS = 30;
const REQUIRED_EQUAL_READ_COUNT = 5;

function readStorageContent(page: Page): Promise<string> {
  return page.evaluate(async () => {
    const database = (await indexedDB.databases()).find(({ name }) => name.startsWith("phone-"));
    if (!database) return "";

    const openRequest = indexedDB.open(database.name);
    await new Promise((resolve) => (openRequest.onsuccess = resolve));
    const readRequest = openRequest.result.transaction("items").objectStore("items").getAll();
    await new Promise((resolve) => (readRequest.onsuccess = resolve));
    return readRequest.result.join();
  });
}

/** A page load aborts the IndexedDB writes in progress, which on a busy machine can lag far behind the screen. */
export async function waitForStorageWrites(page: Page): Promise<void> {
  if (page.url() === "about:blank") return;

  let previousContent = "";
  let equalReadCount = 0;
  while (equalReadCount < REQUIRED_EQUAL_READ_COUNT) {
    const content = await readStorageContent(page);
    equalReadCount = content === previousContent ? equalReadCount + 1 : 0;
    previousContent = content;
    await delay(POLL_INTERVAL_MS);
  }
}
