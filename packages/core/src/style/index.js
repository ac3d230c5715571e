export * from './selectProfileParts.js';
export * from './styleParts.js';
