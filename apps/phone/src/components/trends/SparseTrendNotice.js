import { useTranslation } from 'react-i18next';
import {
  createThemedStyles, GUTTER, IconLabel, RADII,
} from '../../design-system/index.js';
import { trendPropType } from './trendPropTypes.js';

const useStyles = createThemedStyles(({ colors }) => ({
  notice: { padding: GUTTER, borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
}));

/** Explains why trend has no line. Renders nothing once it has two buckets. */
export default function SparseTrendNotice({ trend }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (trend.buckets.length > 1) return null;

  return (
    <IconLabel icon="analytics-outline" variant="caption" style={styles.notice}>
      {trend.buckets.length === 0
        ? t('trends:chart.noPoints')
        : t(`trends:chart.onePoint.${trend.bucketUnit}`)}
    </IconLabel>
  );
}

SparseTrendNotice.propTypes = { trend: trendPropType.isRequired };
