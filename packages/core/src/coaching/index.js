export * from './formatTip.js';
export * from './tips.js';
