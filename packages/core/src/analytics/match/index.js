export * from './matchInsights.js';
