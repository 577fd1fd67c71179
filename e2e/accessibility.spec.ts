import { AxeBuilder } from '@axe-core/playwright';

import { expect, test } from './support/test';
import { tour } from './support/tour';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing serious on any screen, ${colorScheme}`, async ({ newPhone }) => {
    test.slow();
    const phone = await newPhone({ colorScheme });
    await tour(phone, async (screen) => {
      const { violations } = await new AxeBuilder({ page: phone.page }).analyze();
      const serious = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
      expect.soft(serious, screen).toEqual([]);
    });
  });
}

/** Doubles every text but the icons, then lists those that no scrolling brings fully into view. */
function clippedAtDoubleSize(): string[] {
  const texts = [...document.querySelectorAll<HTMLElement>('[dir=auto]')].filter(
    (text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'),
  );
  const styles = texts.map((text) => text.style.cssText);
  for (const text of texts) {
    const { fontSize, lineHeight } = getComputedStyle(text);
    text.style.fontSize = `${2 * parseFloat(fontSize)}px`;
    text.style.lineHeight = `${2 * parseFloat(lineHeight)}px`;
  }
  const clipped = texts.filter((text) => {
    text.scrollIntoView({ block: 'nearest' });
    const { left, right, top, bottom, height } = text.getBoundingClientRect();
    const isOffSide =
      left < -1 || right > innerWidth + 1 || text.scrollWidth > text.clientWidth + 1;
    const isOffEnd = height < innerHeight / 2 && (top < -1 || bottom > innerHeight + 1);
    return isOffSide || isOffEnd || scrollY > 0;
  });
  texts.forEach((text, index) => (text.style.cssText = styles[index]));
  return clipped.map((text) => text.innerText);
}

test('nothing is clipped at 200% text on a small phone', async ({ newPhone }) => {
  test.slow();
  const phone = await newPhone({ viewport: { width: 320, height: 640 } });
  await tour(phone, async (screen) => {
    expect.soft(await phone.page.evaluate(clippedAtDoubleSize), screen).toEqual([]);
  });
});
