export * from './entitlement.js';
export * from './fields.js';
export * from './parseDocument.js';
export * from './sessionRecord.js';
export * from './transfer.js';
