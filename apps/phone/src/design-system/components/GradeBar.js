import { GRADES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { stylePropType } from '../propTypes.js';

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { minWidth: 2, borderRadius: 3 },
});

/** The share of each grade among counts, which is any swing summary. */
export default function GradeBar({ counts, height = 4, style = null }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { greenCount, yellowCount, redCount } = counts;
  const countByGrade = { green: greenCount, yellow: yellowCount, red: redCount };

  return (
    <View
      accessible
      role="img"
      aria-label={t('gradeMix', { greenCount, yellowCount, redCount })}
      style={[styles.bar, { height }, style]}
    >
      {GRADES.filter((grade) => countByGrade[grade] > 0).map((grade) => (
        <View
          key={grade}
          style={[
            styles.segment, { flex: countByGrade[grade], backgroundColor: colors.gradeFill[grade] },
          ]}
        />
      ))}
    </View>
  );
}

GradeBar.propTypes = {
  counts: PropTypes.shape({
    greenCount: PropTypes.number.isRequired,
    yellowCount: PropTypes.number.isRequired,
    redCount: PropTypes.number.isRequired,
  }).isRequired,
  height: PropTypes.number,
  style: stylePropType,
};
