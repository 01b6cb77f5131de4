import type { ConsoleMessage, Page } from "@playwright/test";

const allowedPatternsByPage = new WeakMap<Page, RegExp[]>();

/** Declares console errors and page errors that the test expects on `page`. Any other fails the test. */
export function allowConsoleErrors(page: Page, ...patterns: RegExp[]): void {
  allowedPatternsByPage.get(page)?.push(...patterns);
}

/** Chromium logs every 4xx response, which is how the backend refuses a password, a write or a call. */
function isBackendRefusal(message: ConsoleMessage, appUrl: string): boolean {
  return (
    /^Failed to load resource: .* status of 4\d\d/.test(message.text()) &&
    !message.location().url.startsWith(appUrl)
  );
}

/** Starts recording the errors of `page`. Returns a function that lists the unexpected ones. */
export function recordConsoleErrors(page: Page, appUrl: string): () => string[] {
  const errors: string[] = [];
  const allowedPatterns: RegExp[] = [];
  allowedPatternsByPage.set(page, allowedPatterns);

  page.on("pageerror", (error) => errors.push(error.stack || error.message));
  page.on("console", (message) => {
    if (message.type() !== "error" || isBackendRefusal(message, appUrl)) return;
    errors.push(`${message.text()} (${message.location().url})`);
  });
  return () => errors.filter((error) => !allowedPatterns.some((pattern) => pattern.test(error)));
}
