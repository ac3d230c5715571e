import { FOCUS_SESSION_COUNT } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { assessmentPropType } from '../../components/focus/focusPropTypes.js';
import { formatFocusStatus, getPracticeOptions } from '../../components/focus/formatFocusText.js';
import {
  AppText, Card, Figure, Icon, IconLabel, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import FocusChart from './FocusChart.js';

/** Each group of an assessment, with the icon that matches its points on the chart. */
const GROUPS = [
  { name: 'before', icon: 'ellipse', color: 'textMuted' },
  { name: 'practice', icon: 'radio-button-off', color: 'text' },
  { name: 'matches', icon: 'ellipse', color: 'accent' },
];

const styles = StyleSheet.create({
  status: { gap: SPACING.xs },
  figures: { rowGap: SPACING.sm },
  count: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});

function getZoneKind({ min, max }) {
  if (min === null) return 'atMost';
  return max === null ? 'atLeast' : 'between';
}

export default function FocusResultCard({ assessment }) {
  const { t } = useTranslation();
  const { focus, zone, meanZone } = assessment;
  const { formatValue, getFigure } = useMeasurementFormat(focus.measurement);
  const status = formatFocusStatus(assessment, t);
  const formatZone = ({ min, max }) => (
    t(`focus:zone.${getZoneKind({ min, max })}`, { min: formatValue(min), max: formatValue(max) })
  );
  const notes = [
    t('focus:method', { measurement: t(`terms:measurement.${focus.measurement}`), count: FOCUS_SESSION_COUNT }),
    t('focus:target', { zone: formatZone(zone), meanZone: formatZone(meanZone) }),
    focus.sourceSessionId && t('focus:sourceNote'),
  ];

  function renderGroup({ name, icon, color }) {
    const { mean, sessionCount } = assessment[name];
    const { value, unit } = getFigure(mean);
    return (
      <View key={name}>
        <Figure label={t(`focus:group.${name}`, getPracticeOptions(assessment))} value={value} unit={unit} />
        <View style={styles.count}>
          <Icon name={icon} size={11} color={color} />
          <AppText variant="footnote" color="textMuted">{t('sessionCount', { count: sessionCount })}</AppText>
        </View>
      </View>
    );
  }

  return (
    <Card>
      <View style={styles.status}>
        <IconLabel
          icon={status.icon}
          iconColor={status.color}
          variant="button"
          color={status.color === 'textMuted' ? 'text' : status.color}
          role="heading"
        >
          {status.title}
        </IconLabel>
        <AppText variant="caption" color="textMuted">{status.advice}</AppText>
      </View>
      <SplitRow style={styles.figures}>{GROUPS.map(renderGroup)}</SplitRow>
      <FocusChart assessment={assessment} />
      <AppText variant="footnote" color="textMuted">{notes.filter(Boolean).join(' ')}</AppText>
    </Card>
  );
}

FocusResultCard.propTypes = { assessment: assessmentPropType.isRequired };
