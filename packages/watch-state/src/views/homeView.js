import { createSuggestedDrillBlock } from '../drills/index.js';
import { formatLinkLabel, joinPhrases } from './format.js';
import { formatFullName, formatShortName } from './names.js';
import { createButtonBlock, createListView, createTextBlock } from './parts.js';
import { createPrivacyLinkBlock } from './privacyView.js';

/** Returns the keys under `home.warning` that apply, most urgent first. */
function listWarnings({
  finalizer, phoneSync, sessionFlow, storageCheck,
}) {
  const outdatedDevice = phoneSync.getOutdatedDevice();
  return [
    finalizer.hasFailed() && 'unsentSession',
    storageCheck.isFull() && 'storageFull',
    sessionFlow.getNotice() === 'scoreUncertain' && 'scoreUncertain',
    outdatedDevice && `${outdatedDevice}Outdated`,
    sessionFlow.countUnreadableSessions() > 0 && 'unreadable',
  ].filter(Boolean);
}

/** Returns the one-line notice for when there is no warning, or null. */
function formatStatus({
  settings, outbox, finalizer, sessionFlow,
}, t) {
  const pendingCount = outbox.countSessions() + finalizer.countSessions();
  if (sessionFlow.getNotice() === 'autosaved') return t('home.autosaved');
  if (pendingCount > 0) return t('home.pendingCount', { count: pendingCount });
  return settings.getSettings().hasStartedSession ? null : t('home.wristHint');
}

function createPlayerBlock(model, t) {
  const profile = model.settings.getSelectedProfile();
  const level = t(`terms:skillLevel.${profile.skillLevel}`);
  return createButtonBlock('openScreen:player', {
    label: formatLinkLabel(joinPhrases(formatShortName(model, profile), level)),
    accessibilityLabel: t('home.playerLabel', { name: formatFullName(model, profile), level }),
    variant: 'muted',
    size: 'small',
  });
}

export function createLoadingView(_, t) {
  return createListView([createTextBlock('brand', 'brand', t('appName'))]);
}

export function createHomeView(model, t) {
  const warnings = listWarnings(model);
  const count = model.sessionFlow.countUnreadableSessions();
  const notice = warnings.length > 0 ? t(`home.warning.${warnings[0]}`, { count }) : formatStatus(model, t);
  return createListView([
    createPlayerBlock(model, t),
    notice && createTextBlock('notice', 'body', notice, warnings.length > 0 ? 'yellow' : 'textMuted'),
    createButtonBlock('openScreen:matchSetup', {
      label: t('home.startMatch'), icon: 'match', variant: 'primary', size: 'large',
    }),
    createButtonBlock('startPractice', { label: t('home.startPractice'), icon: 'practice', size: 'large' }),
    createSuggestedDrillBlock(model, t),
    createButtonBlock('openScreen:drill', {
      label: t('home.drill'), accessibilityLabel: t('home.drillLabel'), icon: 'drill', size: 'large',
    }),
    ...warnings.map((warning) => (
      createTextBlock(`${warning}Advice`, 'body', t(`home.advice.${warning}`), 'textMuted')
    )),
    createPrivacyLinkBlock(t),
  ]);
}
