import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf';
import { FONT_FAMILIES } from '@tinless/core';
import { fromByteArray } from 'base64-js';

/** The fonts that the native projects ship as assets. */
const FONTS = [
  { family: 'Ionicons', url: ioniconsUrl },
  ...Object.values(FONT_FAMILIES).map((family) => (
    { family, url: new URL(`../../assets/fonts/${family}.ttf`, import.meta.url).href }
  )),
];

export function loadFonts() {
  return Promise.all(FONTS.map(async ({ family, url }) => {
    document.fonts.add(await new FontFace(family, `url(${url})`).load());
  }));
}

/** Returns @font-face rules with the files inlined, which a rendered image needs. */
export async function getEmbeddedFontCss() {
  const rules = await Promise.all(FONTS.map(async ({ family, url }) => {
    const response = await fetch(url);
    const base64 = fromByteArray(new Uint8Array(await response.arrayBuffer()));
    return `@font-face { font-family: '${family}'; src: url(data:font/ttf;base64,${base64}); }`;
  }));
  return rules.join('\n');
}
