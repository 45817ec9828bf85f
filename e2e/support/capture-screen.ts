import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

interface Variant {
  name: string;
  colorScheme: 'light' | 'dark';
  viewport: { width: number; height: number };
  fontScale: number;
  isAudited: boolean;
}

const DEFAULT_VARIANT: Variant = {
  name: 'light',
  colorScheme: 'light',
  viewport: { width: 390, height: 844 },
  fontScale: 1,
  isAudited: true,
};

const VARIANTS: Variant[] = [
  DEFAULT_VARIANT,
  { ...DEFAULT_VARIANT, name: 'dark', colorScheme: 'dark' },
  { ...DEFAULT_VARIANT, name: 'narrow', viewport: { width: 320, height: 693 }, isAudited: false },
  { ...DEFAULT_VARIANT, name: 'large-text', fontScale: 2, isAudited: false },
];

function getSelectedVariants(): Variant[] {
  const names = process.env.SCREENSHOT_VARIANTS?.split(',');
  return names ? VARIANTS.filter(({ name }) => names.includes(name)) : VARIANTS;
}

/** Waits for fonts, images and 200 ms without a DOM change, or for 2 s of continuous animation. */
function waitForStableLayout(page: Page): Promise<void> {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let lastChangeTime = performance.now();
    const deadline = lastChangeTime + 2000;
    const observer = new MutationObserver(() => (lastChangeTime = performance.now()));
    observer.observe(document.body, { attributes: true, childList: true, subtree: true });
    do {
      await new Promise(requestAnimationFrame);
    } while (performance.now() < Math.min(lastChangeTime + 200, deadline));
    observer.disconnect();
    const eagerImages = Array.from(document.images).filter((image) => image.loading !== 'lazy');
    await Promise.allSettled(eagerImages.map((image) => image.decode()));
  });
}

async function applyVariant(page: Page, { colorScheme, viewport, fontScale }: Variant) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize(viewport);
  await page.evaluate((scale) => window.preview.setDeviceState({ fontScale: scale }), fontScale);
  await waitForStableLayout(page);
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    // The page has no frames, so the extra window of the default mode is unnecessary.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

export async function captureScreen(page: Page, name: string) {
  for (const variant of getSelectedVariants()) {
    await applyVariant(page, variant);
    await page.screenshot({ path: `screenshots/${name}-${variant.name}.png` });
    if (variant.isAudited) {
      const violations = await findSeriousViolations(page);
      expect.soft(violations, `axe-core violations in ${name}-${variant.name}`).toEqual([]);
    }
  }
  await applyVariant(page, DEFAULT_VARIANT);
}
