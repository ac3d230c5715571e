import { GRADES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import {
  AppText, GUTTER, RADII, SPACING,
} from '../../design-system/index.js';
import { formatNumber } from '../../utils/formatNumbers.js';

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: GUTTER },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADII.pill },
});

/** The label and count of each of entries, after a dot in the colour of its grade. */
export default function CountLegend({ entries }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.legend}>
      {entries.map(({ grade, label, count }) => {
        const value = formatNumber(count);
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

CountLegend.propTypes = {
  entries: PropTypes.arrayOf(PropTypes.shape({
    grade: PropTypes.oneOf(GRADES).isRequired,
    label: PropTypes.string.isRequired,
    count: PropTypes.number.isRequired,
  })).isRequired,
};
