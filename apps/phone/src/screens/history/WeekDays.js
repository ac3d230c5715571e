import { DAYS_PER_WEEK } from '@tinless/core';
import moment from 'moment';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, createThemedStyles, RADII } from '../../design-system/index.js';
import { useCurrentDayIndex } from '../../hooks/useCalendar.js';

const DAY_SIZE = 34;
const MAX_FONT_SCALE = 1.4;

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  day: {
    width: '12%',
    maxWidth: DAY_SIZE,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceRaised,
  },
  today: { borderWidth: 1.5, borderColor: colors.accent },
  played: { backgroundColor: colors.accent },
}));

/** The days of the current week. playedDays holds seven booleans, Monday first. */
export default function WeekDays({ playedDays }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const currentWeekdayIndex = useCurrentDayIndex() % DAYS_PER_WEEK;
  const days = playedDays.map((isPlayed, index) => ({
    isPlayed,
    isToday: index === currentWeekdayIndex,
    name: moment().isoWeekday(index + 1).format('dddd'),
  }));
  const playedNames = days.filter((day) => day.isPlayed).map((day) => day.name);
  const label = t('history:week.playedDays', { count: playedNames.length, days: playedNames.join(', ') });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {days.map(({ name, isPlayed, isToday }) => (
        <View key={name} style={[styles.day, isToday && styles.today, isPlayed && styles.played]}>
          <AppText variant="label" color={isPlayed ? 'onAccent' : 'textMuted'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {name[0]}
          </AppText>
        </View>
      ))}
    </View>
  );
}

WeekDays.propTypes = { playedDays: PropTypes.arrayOf(PropTypes.bool).isRequired };
