export * from './selectProfileParts.js';
export * from './styleParts.js';
export * from './subtractStyleParts.js';
