export * from './colors.js';
export * from './fonts.js';
export * from './units.js';
