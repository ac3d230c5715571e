import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { loadStreak, loadWeekSummary } from '../../database/weeks.js';
import {
  AppText, Card, Figure, IconLabel, QueryContent, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { useCurrentWeekIndex } from '../../hooks/useCalendar.js';
import { useDatabaseQuery } from '../../hooks/useDatabaseQuery.js';
import { formatHoursAndMinutes } from '../../utils/formatNumbers.js';
import WeekDays from './WeekDays.js';

export const WEEK_CARD_HEIGHT = 160;

const styles = StyleSheet.create({
  wideFigure: { width: '48%', marginBottom: SPACING.sm },
});

/** Returns the result of loadWeekSummary with streakWeekCount. Only one profile has a streak. */
async function loadWeek(database, options) {
  const streak = options.profileId && await loadStreak(database, options);
  const summary = await loadWeekSummary(database, options);
  return { ...summary, streakWeekCount: streak?.currentWeekCount ?? 0 };
}

/** The current week's streak, totals and days played. A null profileId selects every profile. */
export default function WeekCard({ profileId = null }) {
  const { t } = useTranslation();
  const options = { profileId, weekIndex: useCurrentWeekIndex() };
  const weekQuery = useDatabaseQuery(['week', options], (database) => loadWeek(database, options));
  const figureStyle = useIsLargeText() && styles.wideFigure;

  return (
    <QueryContent query={weekQuery} skeletonHeights={[WEEK_CARD_HEIGHT]}>
      {(week) => (
        <Card>
          <SplitRow>
            <AppText variant="overline" color="textMuted" role="heading">{t('history:week.title')}</AppText>
            {week.streakWeekCount > 0 && (
              <IconLabel isCompact icon="flame" variant="label" color="accent">
                {t('weekStreak', { count: week.streakWeekCount })}
              </IconLabel>
            )}
          </SplitRow>
          <SplitRow>
            <Figure
              label={t('history:week.sessions', { count: week.sessionCount })}
              value={week.sessionCount}
              style={figureStyle}
            />
            <Figure
              label={t('onCourt')}
              value={formatHoursAndMinutes(week.durationMs)}
              unit={t('history:week.hourUnit')}
              style={figureStyle}
            />
            <Figure
              label={t('history:week.swings', { count: week.swingCount })}
              value={week.swingCount}
              style={figureStyle}
            />
          </SplitRow>
          <WeekDays playedDays={week.playedDays} />
        </Card>
      )}
    </QueryContent>
  );
}

WeekCard.propTypes = { profileId: PropTypes.string };
