export * from './swingSummary.js';
