import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext.js';
import { describeTaskResult } from './describeTaskResult.js';
import { useDataExports } from '../../hooks/useDataExports.js';
import { useImportSharedSession, useOpenFile } from './useDataImports.js';
import { useDataTask } from './useDataTask.js';
import { useDeleteAllData } from './useDeleteAllData.js';

/**
 * Returns the actions of the Your data screen with their state: the running task, a notice about
 * the last result, and sharedRecord, a session from a file that is waiting for its profile.
 */
export function useDataActions() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { task, runTask, stopTask } = useDataTask();
  const { shareBackup, shareCsv } = useDataExports();
  const openFile = useOpenFile();
  const importMutation = useImportSharedSession();
  const deleteAllData = useDeleteAllData();
  const [notice, setNotice] = useState(null);
  const [sharedRecord, setSharedRecord] = useState(null);

  async function runAndReport(taskName, run) {
    const result = await runTask(taskName, run);
    if (result.kind === 'sharedSession') setSharedRecord(result.record);
    const description = describeTaskResult(taskName, result, t);
    if (description?.title) setNotice(description);
    else if (description) showToast(description.message, description.isProblem ? 'error' : 'success');
  }

  function addSharedSession(profile) {
    setSharedRecord(null);
    return runAndReport('addSession', async () => ({
      ...await importMutation.mutateAsync({ record: sharedRecord, profileId: profile.id }),
      profileName: profile.name,
    }));
  }

  return {
    task,
    notice,
    sharedRecord,
    stopTask,
    addSharedSession,
    backUp: () => runAndReport('backup', shareBackup),
    exportCsv: () => runAndReport('csv', shareCsv),
    openFile: () => runAndReport('openFile', openFile),
    deleteAll: (sessionCount) => runAndReport('deleteAll', () => deleteAllData(sessionCount)),
    closeNotice: () => setNotice(null),
    discardSharedRecord: () => setSharedRecord(null),
  };
}
