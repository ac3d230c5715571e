import { formatProfileName, joinPhrases, shortenName } from './format.js';
import { createButtonBlock, createListView, createTextBlock } from './parts.js';

function createBrandBlock(t) {
  return createTextBlock('brand', 'brand', t('appName'));
}

/** Returns the most urgent one-line notice, or null. */
function createNoticeBlock({
  settings, outbox, finalizer, sessionFlow,
}, t) {
  const createNotice = (text, color = 'textMuted') => createTextBlock('notice', 'footnote', text, color);
  const pendingCount = outbox.countSessions() + finalizer.countSessions();
  const unreadableCount = sessionFlow.countUnreadableSessions();
  if (finalizer.hasFailed()) return createNotice(t('home.storageFull'), 'yellow');
  if (pendingCount > 0) return createNotice(t('home.pendingCount', { count: pendingCount }));
  if (unreadableCount > 0) return createNotice(t('home.unreadableCount', { count: unreadableCount }));
  return settings.getSettings().hasStartedSession ? null : createNotice(t('home.wristHint'));
}

function createAdviceBlock(id, t) {
  return createTextBlock(id, 'body', t(`home.${id}`), 'textMuted');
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
  return createListView([
    createBrandBlock(t),
    createNoticeBlock(model, t),
    createButtonBlock('openScreen:matchSetup', {
      label: t('home.startMatch'), icon: 'match', variant: 'primary', size: 'large',
    }),
    createButtonBlock('startPractice', { label: t('home.startPractice'), icon: 'practice', size: 'large' }),
    createPlayerBlock(model, t),
    createButtonBlock('openScreen:drill', {
      label: t('home.drill'), accessibilityLabel: t('home.drillLabel'), icon: 'drill', size: 'large',
    }),
    model.finalizer.hasFailed() && createAdviceBlock('storageFullAdvice', t),
    model.sessionFlow.countUnreadableSessions() > 0 && createAdviceBlock('unreadableAdvice', t),
  ]);
}
