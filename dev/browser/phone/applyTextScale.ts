import type { TextProps } from 'react-native';

interface Fiber {
  return: Fiber | null;
  memoizedProps: TextProps | null;
}

/** react-native-web wraps the element of a Text or TextInput in at most this many components. */
const MAX_WRAPPER_DEPTH = 4;

const scaledElements = new Map<
  HTMLElement,
  { fontSize: string; lineHeight: string }
>();
let textScale = 1;

/** react-native-web drops allowFontScaling and maxFontSizeMultiplier, so they are read from the rendered tree. */
function getElementScale(element: HTMLElement): number {
  let fiber = Object.entries(element).find(([key]) =>
    key.startsWith('__reactFiber')
  )?.[1] as Fiber | null | undefined;
  for (
    let depth = 0;
    fiber && depth <= MAX_WRAPPER_DEPTH;
    depth++, fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } =
      fiber.memoizedProps ?? {};
    if (maxFontSizeMultiplier) {
      return allowFontScaling === false
        ? 1
        : Math.min(textScale, maxFontSizeMultiplier);
    }
  }
  return textScale;
}

function scaleNewElements(): void {
  const elements = [
    ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span'),
  ].filter((element) => !scaledElements.has(element));
  for (const element of elements) {
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scale = getElementScale(element);
    scaledElements.set(element, {
      fontSize: element.style.fontSize,
      lineHeight: element.style.lineHeight,
    });
    Object.assign(element.style, {
      fontSize: `${parseFloat(fontSize) * scale}px`,
      lineHeight: `${parseFloat(lineHeight) * scale}px`,
    });
  }
}

const observer = new MutationObserver(scaleNewElements);

/** Imitates the system's text size setting, which a browser lacks. */
export function applyTextScale(scale: number): void {
  textScale = scale;
  observer.disconnect();
  scaledElements.forEach((originalStyle, element) =>
    Object.assign(element.style, originalStyle)
  );
  scaledElements.clear();
  if (scale !== 1) {
    scaleNewElements();
    observer.observe(document.body, { childList: true, subtree: true });
  }
}
