import moment from 'moment';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { joinWithDots } from '../../utils/formatSessions.js';

const TICK_STEPS_MINUTES = [1, 2, 5, 10, 15, 30, 60];
const MAX_TICK_COUNT = 5;

/** With less window width per game, in points, ticks read "G1" instead of "Game 1". */
const MIN_WIDTH_PER_GAME = 90;

function listMinuteTicks([start, end], t) {
  const minStep = (end - start) / MAX_TICK_COUNT;
  const step = TICK_STEPS_MINUTES.find((candidate) => candidate > minStep) ?? Math.ceil(minStep);
  const firstValue = Math.ceil(start / step) * step;
  return Array.from({ length: MAX_TICK_COUNT }, (_, index) => firstValue + index * step)
    .filter((value) => value <= end)
    .map((value) => ({ value, label: t('minuteCount', { count: value }) }));
}

function createTimeAxis({ startedAt, games, isCompact }, t) {
  const getX = (epochMs) => moment.duration(epochMs - startedAt).asMinutes();
  const formatGame = ({ gameIndex }) => t('session:game', { gameIndex });
  const formatShortGame = ({ gameIndex }) => t('session:gameShort', { gameIndex });

  function getScale(times) {
    const start = Math.floor(getX(Math.min(...times)));
    const xDomain = [start, Math.max(start + 1, getX(Math.max(...times)))];
    const gameTicks = games
      .map((game) => ({
        value: getX((game.timeRange[0] + game.timeRange[1]) / 2),
        label: isCompact ? formatShortGame(game) : formatGame(game),
      }))
      .filter(({ value }) => value >= xDomain[0] && value <= xDomain[1]);
    return { xDomain, xTicks: gameTicks.length > 1 ? gameTicks : listMinuteTicks(xDomain, t) };
  }

  function formatTime(epochMs) {
    const gameInPlay = games
      .find(({ timeRange: [startMs, endMs] }) => epochMs >= startMs && epochMs <= endMs);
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
  const { width, fontScale } = useWindowDimensions();
  return useMemo(() => {
    const games = insights?.games.filter((game) => game.timeRange) ?? [];
    const isCompact = games.length * MIN_WIDTH_PER_GAME * fontScale > width;
    return createTimeAxis({ startedAt, games, isCompact }, t);
  }, [startedAt, insights, width, fontScale, t]);
}
