// Draws the app's icon and mark from app/src/assets/mark.svg.
import { readFileSync } from 'node:fs';
import { launchChromium } from '../e2e/support/chromium.js';

const asset = (name) => new URL(`../app/src/assets/${name}`, import.meta.url).pathname;
const browser = await launchChromium();

for (const [name, size, background, zoom] of [
  ['icon.png', 1024, '#182350', 1.35],
  ['mark.png', 512, 'none', 1],
]) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  const style = `margin: 0; overflow: hidden; background: ${background}`;
  await page.setContent(
    `<body style="${style}"><div style="scale: ${zoom}">${readFileSync(asset('mark.svg'))}</div></body>`,
  );
  await page.screenshot({ path: asset(name), omitBackground: true });
}
await browser.close();
