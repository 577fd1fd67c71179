// Draws the README's pictures from a practice walk in the real web build. Needs Chromium on PATH.
import { chromium } from '@playwright/test';
import { bearingDeg } from '@thataway/contract';
import { join } from 'node:path';

import { launchOptions } from '../e2e/support/chromium';
import { Phone } from '../e2e/support/Phone';
import { startStandIn } from '../server/src/testing/standIn';
import { MOBILE } from './paths';

const SETTLE_MS = 1500;

async function takeScreenshots(): Promise<void> {
  const server = await startStandIn({ webDir: join(MOBILE, 'dist') });
  const browser = await chromium.launch(launchOptions);
  const phone = await Phone.open(browser, server.url, { deviceScaleFactor: 1.5 });
  const { page } = phone;
  async function shoot(name: string) {
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({ path: join(MOBILE, `../docs/screens/${name}.png`) });
  }

  await page.clock.install();
  await phone.onboard();
  await phone.draw();
  await shoot('sealed');

  const facingDeg = bearingDeg(phone.home, await phone.place()) - 28;
  await phone.face(facingDeg);

  // A walk at 80 m a minute, with the page's clock moved to match.
  await phone.start();
  for (let awayM = (await phone.shownDistanceM()) - 20; awayM > 40; awayM -= 20) {
    await page.clock.fastForward(15_000);
    await phone.standShortBy(awayM);
    await page.waitForTimeout(100);
    if (awayM < 150 && awayM >= 130) await shoot('trip');
  }
  await phone.arrive();
  await shoot('reveal');

  await browser.close();
  await server.close();
}

void takeScreenshots();
