// Draws the app's icons. Run it with `npx tsx assets/draw-icons.ts PATH_TO_CHROMIUM`.
import path from "node:path";
import { chromium } from "@playwright/test";

const SIZE_PX = 1024;
const BRAND_COLOR = "#15803d";

/** A route that winds from a ring up to a map pin, centred on the origin of a 100-unit square. */
const ROUTE_MARK = `
  <g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round">
    <circle cx="-21" cy="23" r="5.5" />
    <path d="M -15 23 H 16 a 9.5 9.5 0 0 0 0 -19 H -13 a 9.5 9.5 0 0 1 0 -19 H -1" />
  </g>
  <path fill="#fff" fill-rule="evenodd" d="
    M 17 -32 a 11.5 11.5 0 0 1 11.5 11.5 c 0 6 -5.5 11.5 -10 15.8 a 2.2 2.2 0 0 1 -3 0
    c -4.5 -4.3 -10 -9.8 -10 -15.8 a 11.5 11.5 0 0 1 11.5 -11.5 z
    m 0 7.2 a 4.3 4.3 0 1 0 0 8.6 a 4.3 4.3 0 1 0 0 -8.6 z" />`;

const DRAWINGS = {
  // iOS rounds the corners itself.
  "icon.png": `<rect x="-50" y="-50" width="100" height="100" fill="${BRAND_COLOR}" />${ROUTE_MARK}`,
  // An Android launcher may crop everything outside a circle of 61% of the width.
  "adaptive-icon.png": `<g transform="scale(0.64)">${ROUTE_MARK}</g>`,
  "logo.png": `<rect x="-50" y="-50" width="100" height="100" rx="24" fill="${BRAND_COLOR}" />${ROUTE_MARK}`,
};

async function drawIcons(executablePath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath });
  const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
  for (const [fileName, shapes] of Object.entries(DRAWINGS)) {
    await page.setContent(`<body style="margin: 0"><svg viewBox="-50 -50 100 100">${shapes}</svg></body>`);
    await page.screenshot({ path: path.join(__dirname, fileName), omitBackground: true });
  }
  await browser.close();
}

void drawIcons(process.argv[2]);
