import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { joinWithDots } from '../../../utils/formatSessions.js';

const MS_PER_MINUTE = 60000;
const TICK_STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60];
const MAX_TICK_COUNT = 5;

function listMinuteTicks([start, end], t) {
  const minStep = (end - start) / MAX_TICK_COUNT;
  const step = TICK_STEPS_MINUTES.find((candidate) => candidate > minStep) ?? Math.ceil(minStep);
  const firstValue = Math.ceil(start / step) * step;
  return Array.from({ length: MAX_TICK_COUNT }, (_, index) => firstValue + index * step)
    .filter((value) => value <= end)
    .map((value) => ({ value, label: t('minuteCount', { count: value }) }));
}

function createTimeAxis(startedAt, games, t) {
  const getX = (epochMs) => (epochMs - startedAt) / MS_PER_MINUTE;
  const formatGame = ({ gameIndex }) => t('session:game', { gameIndex });

  function getScale(times) {
    const start = Math.floor(getX(Math.min(...times)));
    const xDomain = [start, Math.max(start + 1, getX(Math.max(...times)))];
    const gameTicks = games
      .map((game) => ({
        value: getX((game.startedAt + game.endedAt) / 2), label: formatGame(game),
      }))
      .filter(({ value }) => value >= xDomain[0] && value <= xDomain[1]);
    return { xDomain, xTicks: gameTicks.length > 1 ? gameTicks : listMinuteTicks(xDomain, t) };
  }

  function formatTime(epochMs) {
    const gameInPlay = games.find((game) => epochMs >= game.startedAt && epochMs <= game.endedAt);
    return joinWithDots([
      gameInPlay && formatGame(gameInPlay), t('minuteCount', { count: Math.round(getX(epochMs)) }),
    ]);
  }

  return { getX, getScale, formatTime };
}

/**
 * Returns the x axis of a session's charts, in minutes since startedAt: getX(epochMs),
 * formatTime(epochMs), and getScale(times), which gives ChartFrame's xDomain and xTicks.
 * Ticks name the games of insights when there are several, and otherwise count minutes.
 */
export function useTimeAxis(startedAt, insights) {
  const { t } = useTranslation();
  const games = insights?.games;
  return useMemo(() => createTimeAxis(startedAt, games ?? [], t), [startedAt, games, t]);
}
