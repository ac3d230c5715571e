import pLimit from 'p-limit';
import { createWatchState } from '../watchState.js';

/**
 * Connects the state machine to host: forwards its events, runs effects and reports their results.
 * It is independent of React, so a session continues while no screen is mounted.
 */
export function createWatchRuntime(host) {
  const watchState = createWatchState();
  const listeners = new Set();
  const runningTasks = new Set();
  const queueByName = { file: pLimit(1), workout: pLimit(1) };
  let unsubscribeFromHost = null;
  let isStopped = false;

  async function runEffect(effect) {
    if (isStopped) return { isSuccess: false };
    try {
      return { isSuccess: true, value: await host.runEffect(effect) };
    } catch (error) {
      host.logError(`effect.${effect.type}`, error);
      return { isSuccess: false };
    }
  }

  function scheduleEffect(effect, onResult) {
    const enqueueTask = queueByName[effect.queue];
    const resultPromise = enqueueTask ? enqueueTask(runEffect, effect) : runEffect(effect);
    const task = resultPromise.then((result) => {
      runningTasks.delete(task);
      onResult({ type: 'effectResult', effectId: effect.id, ...result });
    });
    runningTasks.add(task);
  }

  function sendEvent(event) {
    if (isStopped) return;
    const previousViewModel = watchState.getViewModel();
    const { viewModel, effects } = watchState.dispatchEvent({ ...host.readClock(), ...event });
    effects.forEach((effect) => scheduleEffect(effect, sendEvent));
    if (viewModel !== previousViewModel) listeners.forEach((listener) => listener());
  }

  function sendTap(action) {
    sendEvent({ type: 'tap', action, uuid: host.createUuid() });
  }

  /** Handles the system back gesture. Returns false when the system should leave the app. */
  function goBack() {
    const { backControl, canExit } = watchState.getViewModel();
    if (backControl) sendTap(backControl.action);
    return !canExit;
  }

  async function startApp() {
    unsubscribeFromHost = host.subscribeToEvents(sendEvent);
    sendEvent({ type: 'launch', ...await host.getLaunchState() });
  }

  function stopApp() {
    isStopped = true;
    unsubscribeFromHost?.();
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  /** Resolves when every effect has finished, including those that their results caused. */
  async function waitUntilIdle() {
    while (runningTasks.size > 0) await Promise.all(runningTasks);
  }

  return {
    startApp,
    stopApp,
    subscribe,
    waitUntilIdle,
    getViewModel: watchState.getViewModel,
    sendTap,
    goBack,
  };
}
