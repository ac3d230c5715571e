import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../context/ServicesContext.js';
import { useToast } from '../context/ToastContext.js';
import { invalidateDatabaseQueries } from '../hooks/useDatabaseQuery.js';
import { describeTaskResult } from '../screens/data/describeTaskResult.js';

const STOP_ERROR = new Error('stopTask was called');

/**
 * Runs one file task at a time and reports its result. runTask(taskName, run) calls run with:
 * - trackProgress(stepName), which returns an onProgress(fraction) that throws after stopTask.
 * - choosePlayer(question), which resolves to the choice made in PlayerChoice, or to null.
 * progress is `{ stepName, percent }` or null. sheet is what DataTaskSheet shows, or null.
 */
export function useDataTaskState() {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const { logError } = useServices();
  const queryClient = useQueryClient();
  const [isRunning, setIsRunning] = useState(false);
  const [progress, setProgress] = useState(null);
  const [sheet, setSheet] = useState(null);
  const statusRef = useRef('idle');

  function trackProgress(stepName) {
    let shownPercent = null;
    return (fraction) => {
      if (statusRef.current === 'stopping') throw STOP_ERROR;
      // Whole percentages limit a step of any length to 101 renders.
      const percent = Math.floor(fraction * 100);
      if (percent !== shownPercent) setProgress(percent < 100 ? { stepName, percent } : null);
      shownPercent = percent;
    };
  }

  function choosePlayer(question) {
    return new Promise((resolve) => {
      function onChoose(choice) {
        // The sheet stays open, because iOS cannot present another while it closes.
        setSheet(choice && { kind: 'progress', title: question.title });
        resolve(choice);
      }
      setSheet({ ...question, kind: 'question', onChoose });
    });
  }

  async function getResult(taskName, run) {
    try {
      return await run({ trackProgress, choosePlayer });
    } catch (error) {
      if (error === STOP_ERROR) return { kind: 'stopped' };
      logError(`data.${taskName}`, error);
      return { kind: 'failed', error };
    }
  }

  async function runTask(taskName, run) {
    if (statusRef.current !== 'idle') return;
    statusRef.current = 'running';
    setIsRunning(true);
    const result = await getResult(taskName, run);
    await invalidateDatabaseQueries(queryClient);
    statusRef.current = 'idle';
    setIsRunning(false);
    setProgress(null);

    const notice = describeTaskResult(taskName, result, t);
    setSheet(notice?.title ? { ...notice, kind: 'notice' } : null);
    if (notice && !notice.title) showToast(notice.message);
  }

  return {
    isRunning,
    progress,
    sheet,
    runTask,
    stopTask() {
      if (statusRef.current === 'running') statusRef.current = 'stopping';
    },
    closeSheet: () => (sheet?.onChoose ? sheet.onChoose(null) : setSheet(null)),
  };
}
