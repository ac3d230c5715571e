import { OWNER_PROFILE_ID } from '@tinless/core';

const MS_PER_MINUTE = 60000;
const MS_PER_DAY = 24 * 60 * MS_PER_MINUTE;

/** Keeps a student selected through a lesson that continues past midnight. */
const MIN_SELECTION_MS = 3 * 60 * MS_PER_MINUTE;

/** Selects the owner when a student was last selected, or last played, on another local date. */
export function expireProfileSelection({ settings, clock }) {
  const { selectedProfileId, profileSelectedAt } = settings.getSettings();
  if (selectedProfileId === OWNER_PROFILE_ID) return;
  const getDayIndex = (epochMs) => (
    Math.floor((epochMs + clock.utcOffsetMinutes * MS_PER_MINUTE) / MS_PER_DAY)
  );
  const isSameDay = getDayIndex(profileSelectedAt) === getDayIndex(clock.epochMs);
  const isRecent = Math.abs(clock.epochMs - profileSelectedAt) < MIN_SELECTION_MS;
  if (!isSameDay && !isRecent) settings.selectProfile(OWNER_PROFILE_ID);
}
