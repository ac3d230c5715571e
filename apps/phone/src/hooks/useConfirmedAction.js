import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.js';
import { useToast } from '../context/ToastContext.js';

/**
 * Returns a function that asks for confirmation, awaits the destructive runAction(), and reports
 * its success or failure in a toast.
 */
export function useConfirmedAction() {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { showToast } = useToast();

  return async function runConfirmedAction({
    title, message, confirmLabel, runAction, successMessage, failureMessage,
  }) {
    const isConfirmed = await dialogs.confirmAction({
      title, message, confirmLabel, cancelLabel: t('action.cancel'), isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await runAction();
      showToast(successMessage);
    } catch {
      // runAction is a mutation, whose error the query client has logged.
      showToast(failureMessage, 'error');
    }
  };
}
