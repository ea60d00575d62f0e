// Takes the README's pictures from the demo network. Build the web app first: npm run prepare
import { openAppAs } from '../e2e/support/browser.js';
import { launchChromium } from '../e2e/support/chromium.js';
import { openTour } from '../server/testing/tour.js';

const tour = await openTour();
const browser = await launchChromium();
const { admin, manager, consultant } = Object.fromEntries(tour.stops.map(({ user }) => [user.role, user]));
const [lead] = await consultant.list('/leads?status=following');

const PICTURES = {
  home: [manager, ''],
  leads: [consultant, 'leads'],
  lead: [consultant, `leads/${lead.id}`],
  reports: [admin, 'reports'],
};
for (const [name, [user, path]] of Object.entries(PICTURES)) {
  const { page } = await openAppAs(browser, tour.url, user, { path });
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: new URL(`../docs/images/${name}.png`, import.meta.url).pathname });
}
await browser.close();
await tour.close();
