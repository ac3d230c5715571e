import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import GradeLegend from '../../../components/session/shots/GradeLegend.js';
import {
  AppText, Card, createThemedStyles, GradeBar, GUTTER, IconLabel, QualityRing, SPACING,
} from '../../../design-system/index.js';
import { useIsNarrowWindow } from '../../../design-system/useIsNarrowWindow.js';
import { formatSessionDate } from '../../../utils/formatDates.js';
import {
  formatMatchResult, formatSessionKind, formatSwingCount, joinWithDots,
} from '../../../utils/formatSessions.js';

/** The narrow layout fits above the plans at 320×640. */
const LAYOUTS = {
  regular: {
    ringSize: 68, resultVariant: 'figure', additionCount: 3, textVariant: 'body',
  },
  narrow: {
    ringSize: 44, resultVariant: 'figureSmall', additionCount: 2, textVariant: 'caption',
  },
};

const useStyles = createThemedStyles(({ colors }) => ({
  narrowCard: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingVertical: SPACING.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  titles: { flex: 1 },
  grades: { gap: SPACING.xs },
  divider: { height: 1, backgroundColor: colors.surfaceRaised },
  additions: { gap: SPACING.xs },
}));

/** Returns the texts of what Pro adds, omitting any that session has no data for. */
function formatAdditions({ kind, swingCount }, sessionCount, t) {
  return [
    swingCount > 0 && t('pro:addition.shots'),
    swingCount > 0 && t('pro:addition.focus'),
    sessionCount > 1 && t('pro:addition.history', { count: sessionCount - 1 }),
    kind === 'match' && t('pro:addition.games'),
    t('pro:addition.progress'),
  ].filter(Boolean);
}

/** The quality, result and grade mix of session, above what Pro adds to it. */
export default function LatestSessionCard({ session, sessionCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowWindow();
  const {
    ringSize, resultVariant, additionCount, textVariant,
  } = isNarrow ? LAYOUTS.narrow : LAYOUTS.regular;
  const details = [formatSessionDate(session, 'weekdayDayMonth'), formatSwingCount(session.swingCount, t)];

  return (
    <Card style={isNarrow ? styles.narrowCard : null}>
      <View style={styles.summary}>
        <QualityRing score={session.qualityScore} size={ringSize} />
        <View style={styles.titles}>
          <AppText variant={resultVariant}>
            {formatMatchResult(session, t) ?? formatSessionKind(session, t)}
          </AppText>
          <AppText variant="caption" color="textMuted">{joinWithDots(details)}</AppText>
        </View>
      </View>
      {session.swingCount > 0 && (
        <View style={styles.grades}>
          <GradeBar counts={session} height={8} />
          <GradeLegend counts={session} />
        </View>
      )}
      {!isNarrow && <View style={styles.divider} />}
      <View style={styles.additions}>
        <AppText variant="overline" color="textMuted">{t('pro:addition.title')}</AppText>
        {formatAdditions(session, sessionCount, t).slice(0, additionCount).map((text) => (
          <IconLabel key={text} icon="add-circle" isCompact={isNarrow} variant={textVariant}>
            {text}
          </IconLabel>
        ))}
      </View>
    </Card>
  );
}

LatestSessionCard.propTypes = {
  session: PropTypes.shape({
    qualityScore: PropTypes.number,
    swingCount: PropTypes.number.isRequired,
  }).isRequired,
  sessionCount: PropTypes.number.isRequired,
};
