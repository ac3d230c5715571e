import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Delta, Figure, SplitRow } from '../../design-system/index.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';
import { useMetricUnit } from './useMetricUnit.js';

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  corner: {
    position: 'absolute', top: 0, right: 0, maxWidth: '55%',
  },
});

/** The average of a range and its change on the period before, with children in the top corner. */
export default function TrendHeadline({
  trend, range, isNeutral = false, children,
}) {
  const { t } = useTranslation();
  const unit = useMetricUnit(trend.metric);

  return (
    <SplitRow style={styles.row}>
      <Figure size="large" label={t(`trends:average.${trend.metric}`)} value={trend.laterValue} unit={unit} />
      {trend.delta !== null && (
        <Delta value={trend.delta} suffix={t(`trends:againstPrevious.${range.name}`)} isNeutral={isNeutral} />
      )}
      <View style={styles.corner}>{children}</View>
    </SplitRow>
  );
}

TrendHeadline.propTypes = {
  trend: trendPropType.isRequired,
  range: rangePropType.isRequired,
  isNeutral: PropTypes.bool,
  children: PropTypes.node.isRequired,
};
