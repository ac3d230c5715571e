import { useNavigation } from '@react-navigation/native';
import { isSameSubject } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/ServicesContext.js';
import { useToast } from '../../context/ToastContext.js';
import { startFocus } from '../../database/focus.js';
import { useDatabaseMutation } from '../../hooks/useDatabaseQuery.js';
import { useActiveFocus } from '../../hooks/useFocus.js';
import { formatSubject } from '../../utils/formatChanges.js';

/**
 * Returns selectFocus(subject, sourceSessionId), which makes subject the profile's focus, after a
 * confirmation if it replaces another, and then calls onSelected unless the screen was left.
 * Selecting the active focus again keeps its start time.
 */
export function useStartFocus(profileId, onSelected) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { showToast } = useToast();
  const navigation = useNavigation();
  const activeFocus = useActiveFocus(profileId);
  const { mutateAsync, isPending } = useDatabaseMutation(startFocus);
  const isActive = (subject) => activeFocus !== undefined && isSameSubject(activeFocus, subject);

  const confirmReplacement = () => dialogs.confirmAction({
    title: t('focus:replace.title'),
    message: t('focus:replace.message', { subject: formatSubject(activeFocus, t) }),
    confirmLabel: t('focus:replace.confirm'),
    cancelLabel: t('action.cancel'),
  });

  async function selectFocus(subject, sourceSessionId) {
    if (isActive(subject)) {
      onSelected();
      return;
    }
    if (activeFocus && !await confirmReplacement()) return;
    await mutateAsync({
      profileId, subject, sourceSessionId, nowMs: Date.now(),
    }).then(
      () => navigation.isFocused() && onSelected(),
      () => showToast(t('saveError'), 'error'),
    );
  }

  return { selectFocus, isActive, isPending };
}
