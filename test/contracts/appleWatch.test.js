import { FONT_FAMILIES } from '@tinless/core';
import {
  BLOCK_TYPES, COLOR_BY_TOKEN, EFFECT_TYPES, HAPTIC_NAMES, ICON_NAMES, LAYOUTS,
} from '@tinless/watch-state';
import { describe, expect, it } from 'vitest';
import { playInNode } from '../../tools/checks/apple/playInNode.js';
import { createClubNightSteps, createInterruptionSteps, createMatchSteps } from '../../tools/checks/apple/scenarios.js';
import { readSourceFile } from '../../tools/checks/sourceFiles.js';
import { parseRecording } from '../../tools/recordings/parseRecording.js';
import { readSwiftTarget } from './support/swiftSources.js';

const RECORDING_PATH = 'dev/recordings/synthetic-rally.csv';

const swift = readSwiftTarget('TinlessWatch');

describe('the Swift of the watch app', () => {
  it.each([
    ['layout', swift.listDecodedNames('ScreenLayout'), LAYOUTS],
    ['block', swift.listDecodedNames('BlockType'), BLOCK_TYPES],
    ['effect', ['DeviceCommand', 'FileCommand'].flatMap(swift.listDecodedNames), EFFECT_TYPES],
    ['icon', swift.listEnumCases('IconName'), ICON_NAMES],
    ['haptic', swift.listEnumCases('HapticName'), HAPTIC_NAMES],
    ['colour', swift.listEnumCases('ColorToken'), Object.keys(COLOR_BY_TOKEN)],
    ['font', swift.listFields('FontFamilies'), Object.keys(FONT_FAMILIES)],
  ])('decodes every %s', (_, swiftNames, scriptNames) => {
    expect(swiftNames.toSorted()).toEqual(scriptNames.toSorted());
  });

  it.each([
    ['layout', 'struct RootView', LAYOUTS],
    ['block', 'struct BlockView', BLOCK_TYPES],
    ['icon', 'struct WatchIcon', ICON_NAMES],
    ['text style', 'struct WatchText', swift.listEnumCases('TextVariant')],
    ['haptic', 'class HapticHandler', HAPTIC_NAMES],
    ['device effect', 'class DeviceHandlers', swift.listDecodedNames('DeviceCommand')],
  ])('handles every %s in %s', (_, declaration, names) => {
    expect(swift.listHandledCases(declaration).sort()).toEqual(names.toSorted());
  });
});

describe('the scenarios that the Swift host plays', async () => {
  const samples = parseRecording(readSourceFile(RECORDING_PATH), RECORDING_PATH);
  const results = await Promise.all([
    createMatchSteps(samples), createClubNightSteps(), createInterruptionSteps(samples),
  ].map(playInNode));
  const viewModels = results.flatMap((result) => result.viewModels);
  const blocks = viewModels.flatMap((viewModel) => viewModel.blocks ?? []);
  const collectValues = (items, field) => new Set(items.flatMap((item) => item[field] ?? []));

  it('show every layout', () => {
    expect(collectValues(viewModels, 'layout')).toEqual(new Set(LAYOUTS));
  });

  it('show every block', () => {
    expect(collectValues(blocks, 'type')).toEqual(new Set(BLOCK_TYPES));
  });

  it('stop on every screen that waits for the player', () => {
    expect(collectValues(viewModels, 'screen')).toEqual(new Set([
      'home', 'player', 'privacy', 'drill', 'drillSetup', 'matchSetup', 'format', 'opponent',
      'knockUp', 'nextPlayer', 'permission', 'live', 'paused', 'setScore', 'setServer',
      'editFormat', 'idle', 'workoutEnded', 'summary', 'confirmDiscard', 'saveFailed', 'resume',
    ]));
  });

  it('run every device effect that an Apple Watch receives', () => {
    const types = swift.listDecodedNames('DeviceCommand').filter((type) => type !== 'openSettings');

    expect(collectValues(results.flatMap((result) => result.deviceEffects), 'type')).toEqual(new Set(types));
  });

  it.each([['style', 'TextVariant'], ['size', 'ButtonSize']])('use no block %s that %s lacks', (field, enumName) => {
    const values = [...collectValues(blocks, field)];

    expect(swift.listEnumCases(enumName)).toEqual(expect.arrayContaining(values));
  });
});
