import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, Card, createThemedStyles, GUTTER, Icon, SPACING,
} from '../../design-system/index.js';
import { streakPropType } from './trendPropTypes.js';

const useStyles = createThemedStyles(({ colors, outline }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.lg,
    paddingVertical: GUTTER,
  },
  summary: {
    flexDirection: 'row', alignItems: 'center', gap: GUTTER, maxWidth: '100%',
  },
  text: { flexShrink: 1 },
  weeks: {
    flexDirection: 'row', flexGrow: 1, gap: SPACING.xs, width: 100,
  },
  week: {
    ...outline, flex: 1, height: 26, borderRadius: 4, backgroundColor: colors.surfaceRaised,
  },
  playedWeek: { backgroundColor: colors.accent },
  currentWeek: { borderWidth: 1.5, borderColor: colors.accent },
}));

function formatStreakLines({ currentWeekCount, bestWeekCount, hasPlayedThisWeek }, t) {
  const lines = [];
  if (!hasPlayedThisWeek) {
    lines.push(currentWeekCount > 0 ? t('trends:streak.extend') : t('trends:streak.start'));
  }
  if (bestWeekCount > Math.max(1, currentWeekCount)) {
    lines.push(t('trends:streak.best', { count: bestWeekCount }));
  } else if (hasPlayedThisWeek) {
    lines.push(currentWeekCount > 1 ? t('trends:streak.isBest') : t('trends:streak.started'));
  }
  return lines;
}

export default function StreakCard({ streak }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { currentWeekCount, recentWeeks } = streak;
  const hasStreak = currentWeekCount > 0;
  const weeksLabel = t('trends:streak.recentWeeks', {
    playedCount: recentWeeks.filter((week) => week.isPlayed).length, weekCount: recentWeeks.length,
  });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Icon name={hasStreak ? 'flame' : 'flame-outline'} size={28} color={hasStreak ? 'accent' : 'textMuted'} />
        <View style={styles.text}>
          <AppText variant="heading" role="heading">
            {hasStreak ? t('weekStreak', { count: currentWeekCount }) : t('trends:streak.none')}
          </AppText>
          {formatStreakLines(streak, t).map((line) => (
            <AppText key={line} variant="caption" color="textMuted">{line}</AppText>
          ))}
        </View>
      </View>
      <View accessible role="img" aria-label={weeksLabel} style={styles.weeks}>
        {recentWeeks.map((week) => (
          <View
            key={week.weekIndex}
            style={[
              styles.week,
              week.isPlayed ? styles.playedWeek : week === recentWeeks.at(-1) && styles.currentWeek,
            ]}
          />
        ))}
      </View>
    </Card>
  );
}

StreakCard.propTypes = { streak: streakPropType.isRequired };
