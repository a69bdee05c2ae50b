import type { Page } from 'playwright-core';

/** Enlarges text as a phone's font scale does, up to each text's `maxFontSizeMultiplier`. */
export async function scaleFonts(page: Page, fontScale: number): Promise<void> {
  await page.evaluate(async (scale) => {
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
    // The layouts that depend on the scale or the viewport render first, with their new text.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, fontScale);

  await page.evaluate((scale) => {
    for (const animation of document.getAnimations()) {
      if (animation.id === 'fontScale') animation.cancel();
    }
    if (scale === 1) return;

    const keyframes = [...document.querySelectorAll('[dir=auto], span')].map((element) => {
      // react-native-web drops the font scale props, so only React's fiber has them.
      let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
      let maxScale = scale;
      while ((fiber = fiber?.return) && typeof fiber.type !== 'string') {
        const { allowFontScaling, maxFontSizeMultiplier = scale } = fiber.memoizedProps ?? {};
        maxScale = Math.min(maxScale, allowFontScaling === false ? 1 : maxFontSizeMultiplier);
      }
      const { fontSize, lineHeight } = getComputedStyle(element);
      const keyframe = {
        fontSize: `calc(${fontSize} * ${maxScale})`,
        lineHeight: lineHeight === 'normal' ? lineHeight : `calc(${lineHeight} * ${maxScale})`,
      };
      return { element, keyframe };
    });
    // An animation overrides a style without changing the attribute that React owns.
    for (const { element, keyframe } of keyframes) {
      element.animate(keyframe, { id: 'fontScale', fill: 'forwards' });
    }
  }, fontScale);
}
