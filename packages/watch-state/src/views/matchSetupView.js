import { MATCH_FORMAT_OPTIONS, PLAYERS, SERVICE_BOXES } from '@tinless/core';
import {
  createBackControl, createControl, createLabelBlock, createListView, createPrimaryButtonBlock,
} from './parts.js';

const FIRST_SERVE_OPTIONS = [
  { name: 'firstServer', values: PLAYERS, termKey: 'player' },
  { name: 'firstBox', values: SERVICE_BOXES, termKey: 'box' },
];

function createSegmentBlocks(name, segments, t) {
  const controls = segments.map(({ action, ...options }) => (
    createControl(action, { ...options, variant: options.isSelected ? 'primary' : 'unselected' })
  ));
  return [createLabelBlock(name, t(`setup.${name}`)), { id: name, type: 'segments', controls }];
}

function createFirstServeBlocks(firstServe, t) {
  return FIRST_SERVE_OPTIONS.flatMap(({ name, values, termKey }) => {
    const segments = values.map((value) => ({
      action: `setFirstServeOption:${name}:${value}`,
      label: t(`terms:${termKey}.${value}`),
      accessibilityLabel: t(`setup.${name}Label.${value}`),
      isSelected: firstServe[name] === value,
    }));
    return createSegmentBlocks(name, segments, t);
  });
}

function createFormatBlocks(matchFormat, t) {
  return Object.entries(MATCH_FORMAT_OPTIONS).flatMap(([name, values]) => {
    const segments = values.map((value) => ({
      action: `setFormatOption:${name}:${value}`,
      label: t(`setup.option.${name}`, { value }),
      accessibilityLabel: t(`setup.optionLabel.${name}`, { value }),
      isSelected: matchFormat[name] === value,
    }));
    return createSegmentBlocks(name, segments, t);
  });
}

export function createMatchSetupView({ homeFlow, settings }, t) {
  return createListView([
    ...createFirstServeBlocks(homeFlow.getFirstServe(), t),
    createPrimaryButtonBlock('startMatch', t('setup.play')),
    ...createFormatBlocks(settings.getSettings().matchFormat, t),
  ], createBackControl('openScreen:home', t));
}
