import PropTypes from 'prop-types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, Card, Icon, QualityRing, Sheet, SPACING,
} from '../../design-system/index.js';
import { formatSessionDate } from '../../utils/formatDates.js';
import {
  formatMatchResult, formatSessionKind, joinScores, joinWithDots,
} from '../../utils/formatSessions.js';
import { comparedSessionPropType } from './comparePropTypes.js';
import SessionPicker from './SessionPicker.js';

const styles = StyleSheet.create({
  card: {
    flexGrow: 1, alignItems: 'center', gap: 2, paddingHorizontal: SPACING.sm,
  },
  title: { alignSelf: 'stretch', marginTop: SPACING.sm },
  date: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  dateText: { flexShrink: 1 },
  distinction: { alignSelf: 'stretch' },
});

/** Returns session's opponent, and its player or start time where they distinguish it. */
function formatDistinction(session, otherSession, t) {
  const isSameDay = formatSessionDate(session, 'dayMonthYear') === formatSessionDate(otherSession, 'dayMonthYear');
  return joinWithDots([
    session.profileId !== otherSession.profileId && session.profileName,
    session.opponentName && t('session:versus', { opponentName: session.opponentName }),
    isSameDay && formatSessionDate(session, 'time'),
  ]);
}

/** One side of the comparison. It opens a picker, which calls onReplace(sessionId). */
export default function ComparedSessionCard({
  side, session, otherSession, onReplace,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const title = formatMatchResult(session, t) ?? formatSessionKind(session, t);
  const date = formatSessionDate(session, 'weekdayDayMonth');
  const distinction = formatDistinction(session, otherSession, t);

  const replaceSession = (sessionId) => {
    setIsPickerOpen(false);
    onReplace(sessionId);
  };

  return (
    <>
      <Card
        aria-label={joinWithDots([t(`compare:side.${side}`), title, date, distinction])}
        accessibilityHint={t('compare:changeHint')}
        onPress={() => setIsPickerOpen(true)}
        style={styles.card}
      >
        <QualityRing score={session.qualityScore} size={86} tintColor={side === 'later' ? colors.accent : colors.textMuted} />
        <AppText variant="figureSmall" align="center" style={styles.title}>{joinScores(title)}</AppText>
        <View style={styles.date}>
          <AppText variant="caption" color="textMuted" align="center" style={styles.dateText}>{date}</AppText>
          <Icon name="chevron-down" size={14} />
        </View>
        {distinction !== '' && (
          <AppText variant="caption" color="textMuted" align="center" numberOfLines={3} style={styles.distinction}>
            {distinction}
          </AppText>
        )}
      </Card>
      <Sheet isVisible={isPickerOpen} title={t('compare:picker.title')} onClose={() => setIsPickerOpen(false)}>
        <SessionPicker
          selectedSession={session}
          excludedSessionId={otherSession.id}
          onSelect={replaceSession}
        />
      </Sheet>
    </>
  );
}

ComparedSessionCard.propTypes = {
  side: PropTypes.oneOf(['earlier', 'later']).isRequired,
  session: comparedSessionPropType.isRequired,
  otherSession: comparedSessionPropType.isRequired,
  onReplace: PropTypes.func.isRequired,
};
