import { GRADES } from '@tinless/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../context/ThemeContext.js';
import {
  AppText, GUTTER, RADII, SPACING,
} from '../../../design-system/index.js';
import { formatNumber } from '../../../utils/formatNumbers.js';
import { swingSummaryPropType } from '../propTypes.js';

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});

/** Each grade's colour, name and count. */
export default function GradeLegend({ counts }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {GRADES.map((grade) => {
        const label = t(`terms:grade.${grade}`);
        const value = formatNumber(counts[`${grade}Count`]);
        return (
          <View key={grade} accessible aria-label={t('labelledValue', { label, value })} style={styles.entry}>
            <View style={[styles.swatch, { backgroundColor: colors.gradeFill[grade] }]} />
            <AppText variant="caption" color="textMuted">{label}</AppText>
            <AppText variant="label">{value}</AppText>
          </View>
        );
      })}
    </View>
  );
}

GradeLegend.propTypes = { counts: swingSummaryPropType.isRequired };
