import { Dimensions } from 'react-native';

/** Returns the limit that the props of the `Text` behind `element` put on its scale. */
function getMaxScale(element) {
  // react-native-web drops both props, so only React's tree still has them.
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
  for (
    let fiber = element[fiberKey]?.return;
    fiber && typeof fiber.type !== 'string';
    fiber = fiber.return
  ) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates a phone's text size setting: scales text by `fontScale` and reports it in `Dimensions`. */
export function simulateFontScale(fontScale) {
  const reportFontScale = () => Object.assign(Dimensions.get('window'), { fontScale });
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  function scaleNewText() {
    const elements = document.querySelectorAll(
      ':is([dir], [dir] > span, input, textarea):not([data-scaled])',
    );
    const scaledStyles = Array.from(elements, (element) => {
      const scale = Math.min(fontScale, getMaxScale(element));
      const scaleLength = (length) => length.replace(/[\d.]+/, (pixels) => pixels * scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    elements.forEach((element, index) => {
      Object.assign(element.style, scaledStyles[index]);
      element.dataset.scaled = '';
    });
  }
  new MutationObserver(scaleNewText).observe(document.body, { subtree: true, childList: true });
}
