export * from './sessions.js';
export * from './values.js';
