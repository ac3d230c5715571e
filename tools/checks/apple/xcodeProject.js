import path from 'node:path';
import { parse } from '@bacons/xcode/json';
import { readSourceFile } from '../sourceFiles.js';
import { IOS_DIRECTORY } from './sources.js';

export const PROJECT_DIRECTORY = `${IOS_DIRECTORY}/Tinless.xcodeproj`;

/** Returns `{ objects, rootObject }`, or throws if the project does not parse. */
export function readXcodeProject() {
  return parse(readSourceFile(`${PROJECT_DIRECTORY}/project.pbxproj`));
}

/** Maps the id of each file in the project's groups to its path in the repository. */
export function resolveFilePaths({ objects, rootObject }) {
  function listEntries(id, parentPath) {
    const { children, path: ownPath = '', sourceTree } = objects[id];
    if (sourceTree !== '<group>') return [];
    const fullPath = path.join(parentPath, ownPath);
    if (!children) return [[id, fullPath]];
    return children.flatMap((childId) => listEntries(childId, fullPath));
  }
  return new Map(listEntries(objects[rootObject].mainGroup, IOS_DIRECTORY));
}

/** Returns each target's id, name, builtPaths and the settings of each of its configurations. */
export function listTargets(project) {
  const { objects, rootObject } = project;
  const pathById = resolveFilePaths(project);
  return objects[rootObject].targets.map((id) => {
    const { name, buildPhases, buildConfigurationList } = objects[id];
    const builtPaths = buildPhases
      .flatMap((phaseId) => objects[phaseId].files)
      .flatMap((buildFileId) => pathById.get(objects[buildFileId].fileRef) ?? []);
    const settingsList = objects[buildConfigurationList].buildConfigurations
      .map((configurationId) => objects[configurationId].buildSettings);
    return {
      id, name, builtPaths, settingsList,
    };
  });
}
