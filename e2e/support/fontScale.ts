import type { TextProps } from 'react-native';

interface ReactFiber {
  memoizedProps: TextProps | null;
  return: ReactFiber | null;
}

/** Runs in the page. Scales the mounted text as the phone's text size setting does. A `fontScale` of 1 resets it. */
export async function setFontScale(fontScale: number): Promise<void> {
  const ANIMATION_ID = 'fontScale';

  // react-native-web keeps the scaling props out of the DOM, so they are read from React's tree.
  function getMaxScale(fiber: ReactFiber | null): number {
    if (!fiber) return Infinity;
    const { allowFontScaling, adjustsFontSizeToFit, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false || adjustsFontSizeToFit) return 1;
    return maxFontSizeMultiplier ?? getMaxScale(fiber.return);
  }

  // `dev/preview/reportFontScale.ts` passes this on to `useWindowDimensions`.
  document.documentElement.dataset.fontScale = String(fontScale);
  visualViewport?.dispatchEvent(new Event('resize'));
  await new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

  for (const animation of document.getAnimations()) if (animation.id === ANIMATION_ID) animation.cancel();
  if (fontScale === 1) return;
  for (const element of Array.from(document.querySelectorAll<HTMLElement>('[style*="font-size"]'))) {
    const fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] ?? null;
    const scale = Math.min(fontScale, getMaxScale(fiber));
    const { fontSize, lineHeight } = element.style;
    // A finished animation overrides the inline style that React owns, without changing it.
    element.animate(
      {
        fontSize: `calc(${fontSize} * ${scale})`,
        lineHeight: lineHeight ? `calc(${lineHeight} * ${scale})` : 'normal',
      },
      { id: ANIMATION_ID, fill: 'forwards' },
    );
  }
}
