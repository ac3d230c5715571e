import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, Delta, ProgressBar, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { formatDelta } from '../../utils/formatNumbers.js';

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  fullWidth: { width: '100%' },
  pair: {
    flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: SPACING.sm,
  },
});

/**
 * A label and a value above a bar filled to fraction. Each can have a muted note beside it.
 * delta and isNeutral are the value and isNeutral of a Delta before the value.
 */
export default function MeterRow({
  label, labelNote = null, value, valueNote = null, delta = null, isNeutral = false, fraction,
}) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText() && valueNote !== null;
  const description = t('labelledValue', {
    label: [label, labelNote].filter(Boolean).join(', '),
    value: [value, valueNote, delta !== null && formatDelta(delta, t)].filter(Boolean).join(', '),
  });
  return (
    <View accessible aria-label={description} style={styles.meter}>
      <SplitRow>
        <View style={[styles.pair, isStacked && styles.fullWidth]}>
          <AppText>{label}</AppText>
          {labelNote && <AppText variant="caption" color="textMuted">{labelNote}</AppText>}
        </View>
        <View style={styles.pair}>
          {valueNote && <AppText variant="caption" color="textMuted" isTabular>{valueNote}</AppText>}
          {delta !== null && <Delta value={delta} isNeutral={isNeutral} />}
          <AppText variant="figureSmall">{value}</AppText>
        </View>
      </SplitRow>
      <View aria-hidden><ProgressBar label={label} fraction={fraction} /></View>
    </View>
  );
}

MeterRow.propTypes = {
  label: PropTypes.string.isRequired,
  labelNote: PropTypes.string,
  value: PropTypes.string.isRequired,
  valueNote: PropTypes.string,
  delta: PropTypes.number,
  isNeutral: PropTypes.bool,
  fraction: PropTypes.number.isRequired,
};
