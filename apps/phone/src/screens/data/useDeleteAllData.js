import { useTranslation } from 'react-i18next';
import { useDatabase } from '../../context/DatabaseContext.js';
import { useServices } from '../../context/ServicesContext.js';
import { deleteAllData } from '../../database/backup.js';

/** Returns a function of sessionCount that resolves to `{ kind: 'deleted' | 'cancelled' }`. */
export function useDeleteAllData() {
  const { dialogs, files } = useServices();
  const { t } = useTranslation();
  const database = useDatabase();

  return async (sessionCount) => {
    const isConfirmed = await dialogs.confirmAction({
      title: t('data:deleteAll.confirmTitle'),
      message: t('data:deleteAll.confirmMessage', { count: sessionCount }),
      confirmLabel: t('data:deleteAll.confirm'),
      cancelLabel: t('common:action.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return { kind: 'cancelled' };
    await files.deleteExportFiles();
    await deleteAllData(database);
    return { kind: 'deleted' };
  };
}
