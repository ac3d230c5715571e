import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Card, GUTTER, SPACING, Touchable,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { useIsNarrowWindow } from '../../design-system/useIsNarrowWindow.js';
import { formatSubject } from '../../utils/formatChanges.js';
import Sparkline from '../charts/Sparkline.js';
import { formatFocusStatus } from '../focus/formatFocusText.js';
import { formatLastSession } from './formatLastSession.js';
import ProfileAvatar from './ProfileAvatar.js';
import { profilePropType } from './profilePropType.js';

const SPARKLINE_WIDTH = 56;

const styles = StyleSheet.create({
  card: { paddingVertical: GUTTER, rowGap: 0, columnGap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  fill: { flex: 1 },
  status: { maxWidth: '34%', alignItems: 'flex-end', justifyContent: 'center' },
});

/** One item of listProfileSummaries. Its name opens EditProfile, and its status Focus. */
export default function StudentCard({ student, currentDayIndex }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  const isInline = !useIsLargeText() && !isNarrowWindow;
  const { name, assessment, lastSession } = student;
  const params = { profileId: student.id };
  const { label, color } = assessment
    ? formatFocusStatus(assessment, t)
    : { label: t('focus:choose.title'), color: 'accent' };

  return (
    <Card style={[isInline && styles.row, styles.card]}>
      <Touchable onPress={() => navigation.navigate('EditProfile', params)} style={[styles.row, isInline && styles.fill]}>
        <ProfileAvatar profile={student} />
        <View style={styles.fill}>
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption" color="textMuted">
            {assessment ? formatSubject(assessment.focus, t) : t('focus:none.title')}
          </AppText>
          <AppText variant="caption" color="textMuted">{formatLastSession(lastSession, currentDayIndex, t)}</AppText>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('profiles:studentFocus', { name, status: label })}
        onPress={() => navigation.navigate(assessment ? 'Focus' : 'ChooseFocus', params)}
        style={isInline ? styles.status : styles.row}
      >
        {assessment && assessment.status !== 'tooEarly' && (
          <Sparkline
            rows={assessment.rows}
            measurement={assessment.focus.measurement}
            color={color === 'textMuted' ? 'accent' : color}
            width={SPARKLINE_WIDTH}
          />
        )}
        <AppText variant="label" color={color} align="right">{label}</AppText>
      </Touchable>
    </Card>
  );
}

StudentCard.propTypes = {
  student: profilePropType.isRequired,
  currentDayIndex: PropTypes.number.isRequired,
};
