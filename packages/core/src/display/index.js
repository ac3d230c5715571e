export * from './colors.js';
export * from './fonts.js';
export * from './shotName.js';
export * from './units.js';
