import { formatShotName, hasChanged } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, GUTTER, IconLabel, SPACING, Touchable,
} from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { useMeasurementFormat } from '../../hooks/useMeasurementFormat.js';
import Sparkline from '../charts/Sparkline.js';
import { changePropType } from './trendPropTypes.js';

const COLOR_BY_RATING = { better: 'green', worse: 'red' };
const SPARKLINE_WIDTH = 56;

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    gap: SPACING.sm, paddingVertical: SPACING.sm, borderTopWidth: 1, borderTopColor: colors.border,
  },
  inline: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  result: { flexDirection: 'row', alignItems: 'center', gap: GUTTER },
  outcome: { minWidth: 48, alignItems: 'flex-end' },
}));

/** One of the changes of assessProgress: its means, a sparkline of its rows, and its status. */
export default function ChangeRow({ change, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isInline = !useIsLargeText();
  const {
    measurement, status, earlier, later, rows,
  } = change;
  const { formatValue, formatDifference } = useMeasurementFormat(measurement);
  const color = COLOR_BY_RATING[change.rating] ?? 'accent';
  const values = {
    measurement: t(`terms:measurement.${measurement}`),
    earlier: formatValue(earlier.mean),
    later: formatValue(later.mean),
  };

  return (
    <Touchable
      onPress={onPress}
      accessibilityHint={t('trends:openHistoryHint')}
      style={[styles.row, isInline && styles.inline]}
    >
      <View style={isInline && styles.text}>
        <AppText variant="heading">{formatShotName(change, t)}</AppText>
        <AppText variant="caption" color="textMuted">
          {t(hasChanged(change) ? 'trends:progress.fromTo' : 'trends:progress.current', values)}
        </AppText>
      </View>
      <View style={styles.result}>
        <Sparkline rows={rows} measurement={measurement} color={color} width={SPARKLINE_WIDTH} />
        <View style={styles.outcome}>
          {hasChanged(change) ? (
            <IconLabel
              isCompact
              icon={status === 'increased' ? 'caret-up' : 'caret-down'}
              iconColor={color}
              variant="label"
              color={color}
            >
              {formatDifference(earlier.mean, later.mean)}
            </IconLabel>
          ) : (
            <AppText variant="label" color="textMuted">
              {status === 'steady' ? t('trends:progress.steady') : t('swingCount', { count: later.swingCount })}
            </AppText>
          )}
        </View>
      </View>
    </Touchable>
  );
}

ChangeRow.propTypes = { change: changePropType.isRequired, onPress: PropTypes.func.isRequired };
