import { describe, expect, it } from 'vitest';
import { findDifferences } from '../../checks/apple/findDifferences.js';
import { findProjectProblems } from '../../checks/apple/projectProblems.js';
import { readXcodeProject } from '../../checks/apple/xcodeProject.js';

function findObjectId({ objects }, field, value) {
  return Object.keys(objects).find((id) => objects[id][field] === value);
}

describe('findProjectProblems', () => {
  it('accepts the committed project', () => {
    expect(findProjectProblems(readXcodeProject())).toEqual([]);
  });

  it('reports an id that names no object', () => {
    const project = readXcodeProject();
    const id = findObjectId(project, 'path', 'Ticker.swift');
    delete project.objects[id];

    expect(findProjectProblems(project)).toEqual([`No object has the id ${id}`]);
  });

  it('reports a reference to a missing file', () => {
    const project = readXcodeProject();
    project.objects[findObjectId(project, 'path', 'Ticker.swift')].path = 'Timer.swift';

    expect(findProjectProblems(project)).toEqual(['apps/watch/watchos/Host/Timer.swift does not exist']);
  });

  it('reports a build phase that runs a missing script', () => {
    const project = readXcodeProject();
    project.objects[findObjectId(project, 'name', 'Bundle watch script')].shellScript = 'node "$SRCROOT/build.js"';

    expect(findProjectProblems(project)).toEqual(['apps/phone/ios/build.js does not exist']);
  });

  it('reports a source file that its target does not build', () => {
    const project = readXcodeProject();
    const buildFileId = findObjectId(project, 'fileRef', findObjectId(project, 'path', 'Ticker.swift'));
    const phase = Object.values(project.objects).find(({ files }) => files?.includes(buildFileId));
    phase.files = phase.files.filter((id) => id !== buildFileId);

    expect(findProjectProblems(project)).toEqual(['TinlessWatch does not build apps/watch/watchos/Host/Ticker.swift']);
  });
});

describe('findDifferences', () => {
  it('accepts a rounding error', () => {
    expect(findDifferences({ speed: 0.1 + 0.2 }, { speed: 0.3 })).toEqual([]);
  });

  it('names the path of a different number', () => {
    expect(findDifferences([{ score: 61 }], [{ score: 62 }])).toEqual(['$.0.score: expected 62, received 61']);
  });

  it('reports a missing item', () => {
    expect(findDifferences(['a'], ['a', 'b'])).toEqual(['$.1: expected "b", received null']);
  });
});
