import { useEffect, useRef, useState } from 'react';

/**
 * Runs one long file task at a time. task is `{ name, fraction }` while one runs, with a null
 * fraction until it reports progress. runTask(name, run) calls run(onProgress) and resolves to its
 * result, `{ kind: 'stopped' }` or `{ kind: 'failed' }`. After stopTask, onProgress throws.
 */
export function useDataTask() {
  const [name, setName] = useState(null);
  const [percent, setPercent] = useState(null);
  const shouldStopRef = useRef(false);

  function stopTask() {
    shouldStopRef.current = true;
  }

  useEffect(() => stopTask, []);

  function reportProgress(fraction) {
    if (shouldStopRef.current) throw new Error('The task was stopped');
    // Whole percentages keep a task of any length to 100 renders.
    setPercent(Math.floor(fraction * 100));
  }

  async function runTask(taskName, run) {
    shouldStopRef.current = false;
    setName(taskName);
    setPercent(null);
    try {
      return await run(reportProgress);
    } catch {
      return { kind: shouldStopRef.current ? 'stopped' : 'failed' };
    } finally {
      setName(null);
    }
  }

  const task = name && { name, fraction: percent === null ? null : percent / 100 };
  return { task, runTask, stopTask };
}
