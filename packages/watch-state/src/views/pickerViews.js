import { SHOT_TYPES, SKILL_LEVELS } from '@tinless/core';
import { formatProfileName } from './format.js';
import {
  createBackControl, createButtonBlock, createLabelBlock, createListView, createTextBlock,
} from './parts.js';

function createOptionBlock(action, label, isSelected) {
  return createButtonBlock(action, {
    label,
    isSelected,
    icon: isSelected ? 'check' : null,
    variant: isSelected ? 'primary' : 'secondary',
    size: 'large',
  });
}

function createProfileBlocks(settings, t) {
  const { profiles } = settings.getSettings();
  if (profiles.length < 2) return [];
  const selectedProfile = settings.getSelectedProfile();
  return [
    createLabelBlock('profile', t('player.profile')),
    ...profiles.map((profile) => (
      createOptionBlock(`selectProfile:${profile.id}`, formatProfileName(profile, t), profile === selectedProfile)
    )),
  ];
}

export function createPlayerView({ settings }, t) {
  const { skillLevel } = settings.getSelectedProfile();
  return createListView([
    ...createProfileBlocks(settings, t),
    createLabelBlock('level', t('player.level')),
    ...SKILL_LEVELS.map((level) => (
      createOptionBlock(`selectSkillLevel:${level}`, t(`terms:skillLevel.${level}`), level === skillLevel)
    )),
  ], createBackControl('openScreen:home', t));
}

export function createDrillView(_, t) {
  return createListView([
    createTextBlock('title', 'title', t('drill.title')),
    createTextBlock('hint', 'body', t('drill.hint'), 'textMuted'),
    ...SHOT_TYPES.map((shotType) => (
      createButtonBlock(`startPractice:${shotType}`, { label: t(`terms:shotType.${shotType}`), size: 'large' })
    )),
  ], createBackControl('openScreen:home', t));
}
