import { getDayIndex, OWNER_PROFILE_ID } from '@tinless/core';

/** Keeps a student selected through a lesson that continues past midnight. */
const MIN_SELECTION_MS = 3 * 60 * 60000;

/** Selects the owner when a student was last selected, or last played, on another local date. */
export function expireProfileSelection({ settings, clock }) {
  const { selectedProfileId, profileSelectedAt } = settings.getSettings();
  if (selectedProfileId === OWNER_PROFILE_ID) return;
  const isSameDay = getDayIndex(profileSelectedAt, clock.utcOffsetMinutes)
    === getDayIndex(clock.epochMs, clock.utcOffsetMinutes);
  const isRecent = Math.abs(clock.epochMs - profileSelectedAt) < MIN_SELECTION_MS;
  if (!isSameDay && !isRecent) settings.selectProfile(OWNER_PROFILE_ID);
}
