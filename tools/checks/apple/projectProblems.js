import { existsSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import {
  listMatches, listSourcePaths, readSourceFile, readSourceFiles, REPOSITORY_DIRECTORY,
} from '../sourceFiles.js';
import { DIRECTORIES_BY_TARGET, IOS_DIRECTORY } from './sources.js';
import { listTargets, PROJECT_DIRECTORY, resolveFilePaths } from './xcodeProject.js';

const BUILT_FILE_PATTERN = /\.(swift|m|c|xcassets|xcprivacy|ttf)$/;
const PATH_SETTINGS = ['INFOPLIST_FILE', 'CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER'];
const FONT_DIRECTORY = 'assets/fonts';
/** `pod install` adds references to its own files, which are not committed. */
const PODS_DIRECTORY = `${IOS_DIRECTORY}/Pods/`;

function findDanglingIds({ objects }) {
  const ids = new Set(listMatches(JSON.stringify(objects), /"([0-9A-F]{24})"/g));
  return [...ids].filter((id) => !objects[id]).map((id) => `No object has the id ${id}`);
}

function listImagePaths(directory) {
  return readSourceFiles(directory, 'Contents.json').flatMap(({ filePath, text }) => (
    JSON.parse(text).images?.map((image) => path.join(filePath, '..', image.filename)) ?? []
  ));
}

function findMissingFiles(project, targets) {
  const settingPaths = targets.flatMap((target) => target.settingsList)
    .flatMap((settings) => PATH_SETTINGS.flatMap((name) => settings[name] ?? []));
  const scriptPaths = Object.values(project.objects)
    .flatMap(({ shellScript = '' }) => listMatches(shellScript, /"\$SRCROOT\/([^"]+)"/g));
  const filePaths = new Set([
    ...resolveFilePaths(project).values(),
    ...[...settingPaths, ...scriptPaths].map((filePath) => path.join(IOS_DIRECTORY, filePath)),
    ...Object.values(DIRECTORIES_BY_TARGET).flat().flatMap(listImagePaths),
  ]);
  return [...filePaths]
    .filter((filePath) => !filePath.startsWith(PODS_DIRECTORY))
    .filter((filePath) => !existsSync(path.join(REPOSITORY_DIRECTORY, filePath)))
    .map((filePath) => `${filePath} does not exist`);
}

function findOmittedFiles({ name, builtPaths }) {
  return [...DIRECTORIES_BY_TARGET[name], FONT_DIRECTORY].flatMap(listSourcePaths)
    .filter((filePath) => BUILT_FILE_PATTERN.test(filePath) && !builtPaths.includes(filePath))
    .map((filePath) => `${name} does not build ${filePath}`);
}

function findUndeclaredFonts({ name, builtPaths, settingsList: [settings] }) {
  const info = plist.parse(readSourceFile(path.join(IOS_DIRECTORY, settings.INFOPLIST_FILE)));
  return builtPaths.map((filePath) => path.basename(filePath))
    .filter((fileName) => fileName.endsWith('.ttf') && !info.UIAppFonts.includes(fileName))
    .map((fileName) => `${name} does not list ${fileName} in UIAppFonts`);
}

function findMissingScheme({ id, name }) {
  const scheme = readSourceFiles(`${PROJECT_DIRECTORY}/xcshareddata`, `/${name}.xcscheme`)[0];
  return scheme?.text.includes(`BlueprintIdentifier = "${id}"`) ? [] : [`${name} has no shared scheme`];
}

/** Returns a description of each fault in project, which readXcodeProject returns. */
export function findProjectProblems(project) {
  const danglingIds = findDanglingIds(project);
  if (danglingIds.length > 0) return danglingIds;

  const targets = listTargets(project);
  const missingFiles = findMissingFiles(project, targets);
  if (missingFiles.length > 0) return missingFiles;

  return [findOmittedFiles, findUndeclaredFonts, findMissingScheme]
    .flatMap((findProblems) => targets.flatMap(findProblems));
}
