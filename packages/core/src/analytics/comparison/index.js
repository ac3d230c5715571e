export * from './counterpart.js';
export * from './sessions.js';
export * from './values.js';
