import { Dimensions } from 'react-native';

const TEXT_COMPONENT_NAMES = ['Text', 'TextInput'];

/** Returns the props of the Text or TextInput that rendered element, or null. */
function findTextProps(element) {
  // react-native-web drops maxFontSizeMultiplier, so React's fiber is its only source.
  const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
  let fiber = element[fiberKey]?.return;
  while (fiber && typeof fiber.type !== 'string') {
    if (TEXT_COMPONENT_NAMES.includes(fiber.type?.displayName)) return fiber.memoizedProps;
    fiber = fiber.return;
  }
  return null;
}

function measureText(element, fontScale) {
  const props = findTextProps(element);
  if (!props || props.allowFontScaling === false) return null;
  const scale = Math.min(fontScale, props.maxFontSizeMultiplier || Infinity);
  const { fontSize, lineHeight } = getComputedStyle(element);
  return {
    element,
    fontSize: `${parseFloat(fontSize) * scale}px`,
    lineHeight: lineHeight === 'normal' ? lineHeight : `${parseFloat(lineHeight) * scale}px`,
  };
}

function scaleAllText(fontScale) {
  const elements = [...document.querySelectorAll('[dir], [dir] span, input, textarea')];
  elements.forEach((element) => element.removeAttribute('data-scaled-text'));
  const measurements = elements.map((element) => measureText(element, fontScale)).filter(Boolean);
  for (const { element, fontSize, lineHeight } of measurements) {
    element.style.setProperty('--scaled-font-size', fontSize);
    element.style.setProperty('--scaled-line-height', lineHeight);
    element.setAttribute('data-scaled-text', '');
  }
}

/** Applies the system text size as a phone does. Browsers have no equivalent setting. */
export function emulateFontScale(fontScale) {
  if (fontScale === 1) return;
  Dimensions.get('window').fontScale = fontScale;
  new MutationObserver(() => scaleAllText(fontScale))
    .observe(document.body, { childList: true, subtree: true });
}
