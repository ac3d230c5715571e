import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText, ProgressBar, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';

const styles = StyleSheet.create({
  meter: { gap: SPACING.xs },
  fullWidth: { width: '100%' },
  pair: {
    flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, alignItems: 'baseline', columnGap: SPACING.sm,
  },
});

/** A label and a value above a bar filled to fraction. Each can have a muted note beside it. */
export default function MeterRow({
  label, labelNote = null, value, valueNote = null, fraction,
}) {
  const { t } = useTranslation();
  const isStacked = useIsLargeText() && valueNote !== null;
  const description = t('labelledValue', {
    label: [label, labelNote].filter(Boolean).join(', '),
    value: [value, valueNote].filter(Boolean).join(', '),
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
  fraction: PropTypes.number.isRequired,
};
