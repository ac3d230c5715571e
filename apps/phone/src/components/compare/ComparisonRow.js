import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, Delta, RADII, SPACING, SplitRow,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { formatDelta, formatNumber } from '../../utils/formatNumbers.js';
import { formatSwingCount } from '../../utils/formatSessions.js';
import { valueComparisonPropType } from './comparePropTypes.js';

const useStyles = createThemedStyles(({ colors }) => {
  const bar = { height: 6, borderRadius: RADII.pill };
  return {
    row: { gap: SPACING.xs },
    columns: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
    side: { flex: 1 },
    track: { ...bar, flex: 1, backgroundColor: colors.surfaceRaised },
    middle: { alignItems: 'center' },
    earlierBar: { ...bar, alignSelf: 'flex-end', backgroundColor: colors.textMuted },
    laterBar: { ...bar, backgroundColor: colors.accent },
  };
});

function describeComparison({ label, comparison, swingCounts }, t) {
  const { earlierValue, laterValue, delta } = comparison;
  return [
    t('compare:spokenValues', {
      label, earlierValue: earlierValue ?? t('noValue'), laterValue: laterValue ?? t('noValue'),
    }),
    delta && formatDelta(delta, t),
    swingCounts && t('compare:sample', { earlierCount: swingCounts[0], laterCount: swingCounts[1] }),
  ].filter(Boolean).join('. ');
}

/**
 * The earlier value on the left and the later on the right, with bars that grow outwards.
 * The delta has no colour, because it is not a tested change.
 */
export default function ComparisonRow({ label, comparison, swingCounts = null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { earlierValue, laterValue, delta } = comparison;
  const description = describeComparison({ label, comparison, swingCounts }, t);
  const fullBarValue = Math.max(earlierValue ?? 0, laterValue ?? 0, 1);
  const getBarSize = (value) => ({ width: `${((value ?? 0) / fullBarValue) * 100}%` });
  const getColor = (value) => (value === null ? 'textMuted' : 'text');
  const labelText = <AppText variant="caption" color="textMuted" align="center">{label}</AppText>;

  return (
    <View accessible aria-label={description} style={styles.row}>
      {isLargeText && labelText}
      <View style={styles.columns}>
        <AppText variant="figure" color={getColor(earlierValue)} style={styles.side}>
          {formatNumber(earlierValue)}
        </AppText>
        <View style={styles.middle}>
          {!isLargeText && labelText}
          {delta === 0 && <AppText variant="label" color="textMuted">{t('compare:same')}</AppText>}
          {Boolean(delta) && <Delta value={delta} isNeutral />}
        </View>
        <AppText variant="figure" color={getColor(laterValue)} align="right" style={styles.side}>
          {formatNumber(laterValue)}
        </AppText>
      </View>
      <View style={styles.columns}>
        <View style={styles.track}>
          <View style={[styles.earlierBar, getBarSize(earlierValue)]} />
        </View>
        <View style={styles.track}>
          <View style={[styles.laterBar, getBarSize(laterValue)]} />
        </View>
      </View>
      {swingCounts && (
        <SplitRow>
          <AppText variant="footnote" color="textMuted">{formatSwingCount(swingCounts[0], t)}</AppText>
          <AppText variant="footnote" color="textMuted">{formatSwingCount(swingCounts[1], t)}</AppText>
        </SplitRow>
      )}
    </View>
  );
}

ComparisonRow.propTypes = {
  label: PropTypes.string.isRequired,
  comparison: valueComparisonPropType.isRequired,
  swingCounts: PropTypes.arrayOf(PropTypes.number),
};
