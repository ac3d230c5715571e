import { useInfiniteQuery } from '@tanstack/react-query';
import { useDatabase } from '../context/DatabaseContext.js';
import { getSessionRecord } from '../database/sessionRecords.js';
import {
  deleteSession, listSessionPage, moveSession, updateSessionMatch, updateSessionNotes,
  updateSessionOpponent,
} from '../database/sessions.js';
import {
  DATABASE_QUERY_KEY, DATABASE_QUERY_OPTIONS, useDatabaseMutation, useDatabaseQuery,
} from './useDatabaseQuery.js';

function flattenPages({ pages }) {
  return pages.flatMap((page) => page.sessions);
}

/** data is the loaded sessions, newest first. A null argument does not filter. */
export function useSessionPages(profileId, opponentName = null) {
  const database = useDatabase();
  return useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: [...DATABASE_QUERY_KEY, 'sessionPages', profileId, opponentName],
    queryFn: ({ pageParam }) => (
      listSessionPage(database, { profileId, opponentName, cursor: pageParam })
    ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages,
  });
}

/** data is `{ session, swings, games, points, tips }`, or null once the session is deleted. */
export function useSessionRecord(sessionId) {
  return useDatabaseQuery(
    ['sessionRecord', sessionId],
    (database) => getSessionRecord(database, sessionId),
  );
}

/** Takes `{ sessionId, notes }`. */
export function useUpdateSessionNotes() {
  return useDatabaseMutation(updateSessionNotes);
}

/** Takes `{ sessionId, opponentName }`. */
export function useUpdateSessionOpponent() {
  return useDatabaseMutation(updateSessionOpponent);
}

/** Takes `{ sessionId, matchFormat, matchResult, retiredPlayer, games, points }`. */
export function useUpdateSessionMatch() {
  return useDatabaseMutation(updateSessionMatch);
}

/** Takes `{ sessionId, profileId }`. */
export function useMoveSession() {
  return useDatabaseMutation(moveSession);
}

/** Takes a sessionId. */
export function useDeleteSession() {
  return useDatabaseMutation(deleteSession);
}
