import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText, Card, Figure, IconLabel, QueryContent, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { formatHoursAndMinutes } from '../../utils/formatNumbers.js';
import WeekDays from './WeekDays.js';

export const WEEK_CARD_HEIGHT = 160;

const styles = StyleSheet.create({
  wideFigure: { width: '48%', marginBottom: SPACING.sm },
});

/** The current week's streak, totals and days played. weekQuery is that of useCurrentWeek. */
export default function WeekCard({ weekQuery }) {
  const { t } = useTranslation();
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

WeekCard.propTypes = { weekQuery: PropTypes.shape({}).isRequired };
