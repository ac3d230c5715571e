import { formatProfileName, joinPhrases } from './format.js';
import { createButtonBlock, createListView, createTextBlock } from './parts.js';

/** Leaves room for the level beside the name on the smallest screen. */
const MAX_SHORT_NAME_LENGTH = 7;

function shortenName(name) {
  const characters = [...name.split(' ')[0]];
  if (characters.length <= MAX_SHORT_NAME_LENGTH) return characters.join('');
  return `${characters.slice(0, MAX_SHORT_NAME_LENGTH - 1).join('')}…`;
}

function createBrandBlock(t) {
  return createTextBlock('brand', 'brand', t('appName'));
}

/** Returns the most urgent one-line notice, or null. */
function createNoticeBlock({ settings, outbox, finalizer }, t) {
  const createNotice = (text, color) => createTextBlock('notice', 'footnote', text, color);
  const count = outbox.countSessions() + finalizer.countSessions();
  if (finalizer.hasFailed()) return createNotice(t('home.storageFull'), 'yellow');
  if (count > 0) return createNotice(t('home.pendingCount', { count }), 'textMuted');
  return settings.getSettings().hasStartedSession ? null : createNotice(t('home.wristHint'), 'textMuted');
}

function createPlayerBlock({ settings }, t) {
  const profile = settings.getSelectedProfile();
  const name = formatProfileName(profile, t);
  const level = t(`terms:skillLevel.${profile.skillLevel}`);
  return createButtonBlock('openScreen:player', {
    label: `${joinPhrases(shortenName(name), level)} ›`,
    accessibilityLabel: t('home.playerLabel', { name, level }),
    variant: 'muted',
    size: 'small',
  });
}

export function createLoadingView(_, t) {
  return createListView([createBrandBlock(t)]);
}

export function createHomeView(model, t) {
  const count = model.sessionFlow.countUnreadableSessions();
  return createListView([
    createBrandBlock(t),
    createNoticeBlock(model, t),
    createButtonBlock('openScreen:matchSetup', {
      label: t('home.startMatch'), icon: 'match', variant: 'primary', size: 'large',
    }),
    createButtonBlock('startPractice', { label: t('home.startPractice'), icon: 'practice', size: 'large' }),
    createPlayerBlock(model, t),
    createButtonBlock('openScreen:drill', {
      label: t('home.drill'), accessibilityLabel: t('home.drillLabel'), icon: 'drill', variant: 'link', size: 'small',
    }),
    model.finalizer.hasFailed() && createTextBlock('storage', 'footnote', t('home.storageFullAdvice'), 'textMuted'),
    count > 0 && createTextBlock('unreadable', 'footnote', t('home.unreadableCount', { count }), 'textMuted'),
  ]);
}
