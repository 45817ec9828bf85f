/** Emulates the system font size, which react-native-web ignores. */
import { Dimensions, type TextProps } from 'react-native';

import { deviceStore } from './device-store';

const TEXT_SELECTOR = '#root [dir="auto"], [aria-modal] [dir="auto"], [dir="auto"] span';

interface Fiber {
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** The scaling props never reach the DOM, so they are read from the enclosing components. */
function getMaxMultiplier(element: Element): number {
  const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = entry?.[1] ?? null; fiber; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    const maxMultiplier = fiber.memoizedProps?.maxFontSizeMultiplier;
    if (maxMultiplier) return maxMultiplier;
  }
  return Infinity;
}

function scaleText() {
  const { fontScale } = deviceStore.getState();
  const elements = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)];
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  if (fontScale === 1) return;

  const measurements = elements.map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    return { element, fontSize, lineHeight };
  });
  for (const { element, fontSize, lineHeight } of measurements) {
    const multiplier = Math.min(fontScale, getMaxMultiplier(element));
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * multiplier}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.setAttribute('data-scaled-text', '');
  }
}

export function emulateFontScale() {
  const observer = new MutationObserver(scaleText);

  function applyFontScale() {
    if (deviceStore.getState().fontScale === 1) observer.disconnect();
    else observer.observe(document.body, { childList: true, subtree: true });
    scaleText();
    // Makes `Dimensions` notify `useWindowDimensions`.
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }

  // The first `get` resets the dimensions, so it must precede the modification below.
  Dimensions.get('window');
  // This listener is registered first, so the app's listeners receive the modified value.
  Dimensions.addEventListener('change', (dimensions) => {
    dimensions.window.fontScale = deviceStore.getState().fontScale;
  });
  deviceStore.subscribe((state, previousState) => {
    if (state.fontScale !== previousState.fontScale) applyFontScale();
  });
  applyFontScale();
}
