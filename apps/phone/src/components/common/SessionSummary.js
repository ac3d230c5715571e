import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, GradeBar, GUTTER, QualityRing, SPACING,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import {
  formatMatchResult, formatSessionDetails, formatSessionTitle, joinScores,
} from '../../utils/formatSessions.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  content: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm,
  },
  inlineTitle: { flexGrow: 1, flexBasis: '48%' },
  detailsLine: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  details: { flex: 1 },
  gradeBar: { marginTop: SPACING.xs },
});

/** The content of a session's row in any list. badge ends the line of details. */
export default function SessionSummary({
  session, dateStyle = 'time', playerName = null, badge = null,
}) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const result = formatMatchResult(session, t);

  return (
    <View style={styles.row}>
      <QualityRing score={session.qualityScore} />
      <View style={styles.content}>
        {playerName && <AppText variant="label" color="accent">{playerName}</AppText>}
        <View style={!isLargeText && styles.titleLine}>
          <AppText
            variant="heading"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.inlineTitle}
          >
            {formatSessionTitle(session, t)}
          </AppText>
          {result && <AppText variant="figureSmall">{joinScores(result)}</AppText>}
        </View>
        <View style={styles.detailsLine}>
          <AppText variant="caption" color="textMuted" style={styles.details}>
            {formatSessionDetails(session, dateStyle, t)}
          </AppText>
          {badge}
        </View>
        {session.swingCount > 0 && <GradeBar counts={session} style={styles.gradeBar} />}
      </View>
    </View>
  );
}

SessionSummary.propTypes = {
  session: PropTypes.shape({
    qualityScore: PropTypes.number,
    swingCount: PropTypes.number.isRequired,
  }).isRequired,
  dateStyle: PropTypes.string,
  playerName: PropTypes.string,
  badge: PropTypes.node,
};
