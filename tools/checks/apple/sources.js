import { readSourceFiles } from '../sourceFiles.js';

export const IOS_DIRECTORY = 'apps/phone/ios';
export const WATCHOS_DIRECTORY = 'apps/watch/watchos';
const COMMON_DIRECTORY = 'packages/apple-common';

export const DIRECTORIES_BY_TARGET = {
  Tinless: [`${IOS_DIRECTORY}/Tinless`, COMMON_DIRECTORY],
  TinlessWatch: [WATCHOS_DIRECTORY, COMMON_DIRECTORY],
};

/** The Swift in these directories imports only Foundation. */
export const PORTABLE_DIRECTORIES = [
  `${IOS_DIRECTORY}/Tinless/Portable`, `${WATCHOS_DIRECTORY}/Host`, `${COMMON_DIRECTORY}/Portable`,
];

export function readSwiftFiles(directories) {
  return [...new Set(directories)].flatMap((directory) => readSourceFiles(directory, '.swift'));
}
