import { OWNER_PROFILE_ID, SKILL_LEVELS } from '@tinless/core';
import { abbreviateListNames, formatFullName, formatListName } from './names.js';
import {
  createBackControl, createButtonBlock, createLabelBlock, createListView, createTextBlock,
} from './parts.js';

function createOptionBlock(action, labels, isSelected) {
  return createButtonBlock(action, {
    ...labels,
    isSelected,
    icon: isSelected ? 'check' : null,
    variant: isSelected ? 'primary' : 'secondary',
    size: 'large',
  });
}

function getProfileLabels(model, profile) {
  return {
    label: formatListName(model, profile), accessibilityLabel: formatFullName(model, profile),
  };
}

function createProfileBlocks(model, t) {
  const { settings } = model;
  const { profiles } = settings.getSettings();
  if (profiles.length < 2) return [];
  const selectedProfile = settings.getSelectedProfile();
  return [
    createLabelBlock('profile', t('player.profile')),
    ...profiles.map((profile) => (
      createOptionBlock(`selectProfile:${profile.id}`, getProfileLabels(model, profile), profile === selectedProfile)
    )),
  ];
}

export function createPlayerView(model, t) {
  const { skillLevel } = model.settings.getSelectedProfile();
  return createListView([
    ...createProfileBlocks(model, t),
    createLabelBlock('level', t('player.level')),
    ...SKILL_LEVELS.map((level) => (
      createOptionBlock(`selectSkillLevel:${level}`, { label: t(`terms:skillLevel.${level}`) }, level === skillLevel)
    )),
  ], createBackControl('openScreen:home', t));
}

/** Lists the students in rotation, starting after the selected one, and then the owner. */
export function createNextPlayerView(model, t) {
  const { profiles } = model.settings.getSettings();
  const nextIndex = profiles.indexOf(model.settings.getSelectedProfile()) + 1;
  const students = [...profiles.slice(nextIndex), ...profiles.slice(0, nextIndex)]
    .filter((profile) => profile.id !== OWNER_PROFILE_ID);
  return createListView([
    createTextBlock('title', 'title', t('player.next')),
    ...[...students, model.settings.getProfile(OWNER_PROFILE_ID)].map((profile) => (
      createOptionBlock(`startNextPlayer:${profile.id}`, getProfileLabels(model, profile), false)
    )),
  ], createBackControl('openScreen:home', t));
}

export function createOpponentView({ homeFlow, settings }, t) {
  const { opponentName } = homeFlow.getMatchOptions();
  const labelByName = abbreviateListNames(settings.getSelectedProfile().recentOpponentNames);
  return createListView([
    createTextBlock('title', 'title', t('setup.opponent')),
    ...[...labelByName].map(([name, label]) => (
      createOptionBlock(`selectOpponent:${name}`, { label, accessibilityLabel: name }, name === opponentName)
    )),
    createOptionBlock('selectOpponent', { label: t('setup.noOpponent') }, false),
  ], createBackControl('openScreen:matchSetup', t));
}
