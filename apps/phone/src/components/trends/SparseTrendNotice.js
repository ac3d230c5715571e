import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, GUTTER, Icon, RADII,
} from '../../design-system/index.js';
import { rangePropType, trendPropType } from './trendPropTypes.js';

const useStyles = createThemedStyles(({ colors }) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GUTTER,
    padding: GUTTER,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
  },
  text: { flex: 1 },
}));

/** Explains why trend has no line. Renders nothing once it has two buckets. */
export default function SparseTrendNotice({ trend, range }) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (trend.buckets.length > 1) return null;

  return (
    <View style={styles.notice}>
      <Icon name="analytics-outline" />
      <AppText variant="caption" style={styles.text}>
        {trend.buckets.length === 0
          ? t('trends:chart.noPoints')
          : t(`trends:chart.onePoint.${range.bucketUnit}`)}
      </AppText>
    </View>
  );
}

SparseTrendNotice.propTypes = { trend: trendPropType.isRequired, range: rangePropType.isRequired };
