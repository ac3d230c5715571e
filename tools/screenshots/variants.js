/** Every scene is captured once for each variant of its device. */
export const VARIANTS = [
  { name: 'dark', device: 'phone' },
  { name: 'light', device: 'phone', colorScheme: 'light' },
  { name: 'contrast', device: 'phone', parameters: { appearance: 'highContrast', phoneSize: '430x932' } },
  { name: 'narrow', device: 'phone', parameters: { phoneSize: '320x640' } },
  { name: 'large-text', device: 'phone', parameters: { fontScale: '2' } },
  { name: 'watch-227', device: 'watch' },
  { name: 'watch-192', device: 'watch', parameters: { watchSize: '192' } },
  { name: 'watch-large-text', device: 'watch', parameters: { watchSize: '192', watchFontScale: '1.24' } },
];
