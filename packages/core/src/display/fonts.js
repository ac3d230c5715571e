/** Each value is both the file name in assets/fonts (Android) and the PostScript name (Apple). */
export const FONT_FAMILIES = {
  body: 'Inter-Regular',
  bodyStrong: 'Inter-SemiBold',
  display: 'BarlowCondensed-SemiBold',
  displayStrong: 'BarlowCondensed-Bold',
};
