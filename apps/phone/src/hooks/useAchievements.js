import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { loadAchievements, markAchievementsSeen } from '../database/achievements.js';
import { useDatabaseMutation, useDatabaseQuery } from './useDatabaseQuery.js';

/** data is `{ unlocked, locked }`. */
export function useAchievements(profileId) {
  return useDatabaseQuery(
    ['achievements', profileId],
    (database) => loadAchievements(database, profileId),
  );
}

/**
 * Returns newCodes, the codes in unlocked that had isNew while the screen was focused. They are
 * marked seen at once, and stay in newCodes until clearNewCodes is called or focus is lost.
 */
export function useNewAchievementCodes(profileId, unlocked) {
  const [newCodes, setNewCodes] = useState([]);
  const { mutate: markSeen } = useDatabaseMutation(markAchievementsSeen);
  const clearNewCodes = useCallback(() => setNewCodes([]), []);

  useFocusEffect(useCallback(() => {
    const codes = unlocked.filter(({ isNew }) => isNew).map(({ code }) => code);
    if (codes.length === 0) return;
    setNewCodes((shownCodes) => [...new Set([...shownCodes, ...codes])]);
    markSeen({ profileId, codes });
  }, [markSeen, profileId, unlocked]));

  useFocusEffect(useCallback(() => clearNewCodes, [clearNewCodes]));

  return { newCodes, clearNewCodes };
}
