export * from './pathPatterns.js';
export * from './swingSummary.js';
export * from './timeSeries.js';
