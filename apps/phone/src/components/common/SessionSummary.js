import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, GradeBar, GUTTER, QualityRing, SPACING, SplitRow,
} from '../../design-system/index.js';
import {
  formatMatchResult, formatSessionDetails, formatSessionTitle,
} from '../../utils/formatSessions.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  content: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%',
  },
  title: { flexShrink: 1 },
  gradeBar: { marginTop: SPACING.xs },
});

/** The content of a session's row in any list. badge follows the title. */
export default function SessionSummary({ session, dateStyle = 'time', badge = null }) {
  const { t } = useTranslation();
  const result = formatMatchResult(session, t);

  return (
    <View style={styles.row}>
      <QualityRing score={session.qualityScore} />
      <View style={styles.content}>
        <SplitRow>
          <View style={styles.titleRow}>
            <AppText variant="heading" style={styles.title}>{formatSessionTitle(session, t)}</AppText>
            {badge}
          </View>
          {result && <AppText variant="figureSmall">{result}</AppText>}
        </SplitRow>
        <AppText variant="caption" color="textMuted">
          {formatSessionDetails(session, dateStyle, t)}
        </AppText>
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
  badge: PropTypes.node,
};
