import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';
import { fileURLToPath } from 'node:url';

const SMALL_VIEWPORT = { width: 320, height: 568 };

/** Runs in the page. Lists visible text that leaves the viewport or its own box, and controls under 44 px. */
function findLayoutDefects() {
  const isInHorizontalScroller = (element) =>
    element &&
    (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
      isInHorizontalScroller(element.parentElement));
  const isShown = (element) =>
    element.checkVisibility() &&
    !element.closest('[aria-hidden=true], [data-testid=map-canvas]');
  const root =
    [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const overflowing = [...root.querySelectorAll('[dir=auto]:not(input)')]
    .filter(isShown)
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      return (
        (!isInHorizontalScroller(element) &&
          (left < -1 || right > window.innerWidth + 1)) ||
        element.scrollWidth > element.clientWidth + 1
      );
    });
  const undersized = [
    ...root.querySelectorAll(
      '[role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], input'
    ),
  ]
    .filter(isShown)
    .filter((element) => {
      const { width, height } = element.getBoundingClientRect();
      return Math.min(width, height) < 43.5;
    });
  return [
    ...overflowing.map((element) => `overflows: ${element.textContent}`),
    ...undersized.map(
      (element) => `under 44 px: ${element.ariaLabel ?? element.textContent}`
    ),
  ];
}

async function checkLayout(page, path) {
  await page.screenshot({
    path: fileURLToPath(new URL(`../screenshots/${path}.png`, import.meta.url)),
  });
  expect
    .soft(await page.evaluate(findLayoutDefects), `layout of ${path}`)
    .toEqual([]);
}

/** Checks WCAG AA, then the layout at 390 px, at 320 px and at 320 px with text at 200%, and saves a screenshot of each. */
export async function auditScreen(page, language, name) {
  const setTextScale = (textScale) =>
    page.evaluate(
      (scale) => window.phoneControls.device.update({ textScale: scale }),
      textScale
    );
  const viewport = page.viewportSize();
  await checkLayout(page, `${language}-390/${name}`);
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`)
      ),
      `accessibility of ${name}`
    )
    .toEqual([]);
  await page.setViewportSize(SMALL_VIEWPORT);
  await checkLayout(page, `${language}-320/${name}`);
  await setTextScale(2);
  await checkLayout(page, `${language}-320-large-text/${name}`);
  await setTextScale(1);
  await page.setViewportSize(viewport);
}
