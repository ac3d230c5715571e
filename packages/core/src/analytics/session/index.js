export * from './strokes.js';
export * from './strokeTips.js';
export * from './swingPattern.js';
export * from './swingSummary.js';
export * from './timeSeries.js';
