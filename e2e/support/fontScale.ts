interface ReactFiber {
  type: unknown;
  return: ReactFiber | null;
  memoizedProps: { maxFontSizeMultiplier?: number; allowFontScaling?: boolean } | null;
}

/**
 * Runs in the page. Scales text as a phone's text size setting would, within each element's
 * `maxFontSizeMultiplier`; react-native-web ignores that prop, so it is read from React's tree.
 */
export function applyFontScale(fontScale: number): void {
  const elements = document.querySelectorAll<HTMLElement>(
    'main :is([dir], [dir] span, input, textarea):not([data-scaled])',
  );
  const changes = [...elements].map((element) => {
    const { fontSize, lineHeight } = getComputedStyle(element);
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1] as ReactFiber | null;
    let scale = fontScale;
    // The components between this element and the next DOM element above it.
    while ((fiber = fiber?.return ?? null) && typeof fiber.type !== 'string') {
      const props = fiber.memoizedProps;
      scale = Math.min(
        scale,
        props?.allowFontScaling === false ? 1 : (props?.maxFontSizeMultiplier ?? scale),
      );
    }
    return {
      element,
      fontSize: parseFloat(fontSize) * scale,
      lineHeight: parseFloat(lineHeight) * scale,
    };
  });
  for (const { element, fontSize, lineHeight } of changes) {
    element.dataset.scaled = '';
    element.style.fontSize = `${fontSize}px`;
    element.style.lineHeight = `${lineHeight}px`;
  }
}
