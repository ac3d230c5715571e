import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText, createThemedStyles, RADII, SPACING,
} from '../../design-system/index.js';

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.md,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  line: {
    width: 14, height: 3, borderRadius: RADII.pill, backgroundColor: colors.accent,
  },
  dot: {
    width: 6, height: 6, borderRadius: RADII.pill, backgroundColor: colors.textMuted,
  },
}));

export default function TrendLegend({ bucketUnit }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.entry}>
        <View style={styles.line} />
        <AppText variant="footnote" color="textMuted">{t(`trends:chart.lineLegend.${bucketUnit}`)}</AppText>
      </View>
      <View style={styles.entry}>
        <View style={styles.dot} />
        <AppText variant="footnote" color="textMuted">{t('trends:chart.dotLegend')}</AppText>
      </View>
    </View>
  );
}

TrendLegend.propTypes = { bucketUnit: PropTypes.oneOf(['day', 'week']).isRequired };
