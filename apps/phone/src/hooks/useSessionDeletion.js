import { useTranslation } from 'react-i18next';
import { formatSessionDate } from '../utils/formatDates.js';
import { formatSessionTitle } from '../utils/formatSessions.js';
import { useConfirmedAction } from './useConfirmedAction.js';
import { useDeleteSession } from './useSessions.js';

/** confirmDeletion() deletes session after confirmation, then calls onDeleted if given. */
export function useSessionDeletion(session, onDeleted) {
  const { t } = useTranslation();
  const runConfirmedAction = useConfirmedAction();
  const { mutateAsync: deleteSession, isPending: isDeleting } = useDeleteSession();

  const confirmDeletion = () => runConfirmedAction({
    title: t('history:delete.title'),
    message: t('history:delete.message', {
      title: formatSessionTitle(session, t),
      date: formatSessionDate(session, 'longWeekdayDayMonth'),
    }),
    confirmLabel: t('action.delete'),
    runAction: () => deleteSession(session.id).then(onDeleted),
    successMessage: t('history:delete.success'),
    failureMessage: t('history:delete.failure'),
  });

  return { confirmDeletion, isDeleting };
}
