import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.js';
import { useCloseScreen } from './useCloseScreen.js';

/**
 * Asks before the screen closes while hasUnsavedChanges is true.
 * Returns a function that closes it without asking, for use after a save.
 */
export function useDiscardConfirmation(hasUnsavedChanges) {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const isSavedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const shouldClose = isSavedRef.current || await dialogs.confirmAction({
      title: t('discard.title'),
      message: t('discard.message'),
      confirmLabel: t('discard.confirm'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (shouldClose) navigation.dispatch(data.action);
  });

  return function closeSavedScreen() {
    isSavedRef.current = true;
    closeScreen();
  };
}
