import { DAYS_PER_WEEK } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Card, Icon, SPACING, SplitRow, Touchable,
} from '../../design-system/index.js';
import SparseTrendNotice from './SparseTrendNotice.js';
import TrendChart from './TrendChart.js';
import TrendHeadline from './TrendHeadline.js';
import { trendPropType } from './trendPropTypes.js';

const styles = StyleSheet.create({
  header: { rowGap: SPACING.sm },
  headline: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
});

/** The main chart of Trends. A tap on it calls onOpenWeek(weekIndex). */
export default function QualityTrendCard({
  trend, filterChip, onOpenHistory, onOpenWeek,
}) {
  const { t } = useTranslation();
  return (
    <Card>
      <SplitRow style={styles.header}>
        <Touchable onPress={onOpenHistory} accessibilityHint={t('trends:openHistoryHint')} style={styles.headline}>
          <TrendHeadline trend={trend} />
          <Icon name="chevron-forward" size={16} color="textMuted" />
        </Touchable>
        {filterChip}
      </SplitRow>
      {trend.buckets.length > 1 && (
        <TrendChart trend={trend} onTap={(x) => onOpenWeek(Math.floor(x / DAYS_PER_WEEK))} />
      )}
      <SparseTrendNotice trend={trend} />
    </Card>
  );
}

QualityTrendCard.propTypes = {
  trend: trendPropType.isRequired,
  filterChip: PropTypes.node.isRequired,
  onOpenHistory: PropTypes.func.isRequired,
  onOpenWeek: PropTypes.func.isRequired,
};
