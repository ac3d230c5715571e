import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber, MISSING_VALUE } from '../../utils/formatNumbers.js';
import { colorNamePropType, stylePropType } from '../propTypes.js';
import { SPACING } from '../spacing.js';
import AppText from './AppText.js';

const VARIANT_BY_SIZE = { medium: 'figure', large: 'figureLarge' };

const styles = StyleSheet.create({
  valueRow: {
    flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs,
  },
});

/** A value above its label. A number is rounded and grouped; null shows as a dash. */
export default function Figure({
  label, value = null, unit = null, size = 'medium', color = 'text', style = null,
}) {
  const { t } = useTranslation();
  const valueText = typeof value === 'string' ? value : formatNumber(value);
  const hasValue = valueText !== MISSING_VALUE;
  const spokenValue = hasValue ? [valueText, unit].filter(Boolean).join(' ') : t('noValue');

  return (
    <View accessible aria-label={t('labelledValue', { label, value: spokenValue })} style={style}>
      <View style={styles.valueRow}>
        <AppText variant={VARIANT_BY_SIZE[size]} color={hasValue ? color : 'textMuted'}>
          {valueText}
        </AppText>
        {hasValue && unit && <AppText variant="caption" color="textMuted">{unit}</AppText>}
      </View>
      <AppText variant="caption" color="textMuted">{label}</AppText>
    </View>
  );
}

Figure.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.oneOfType([PropTypes.string, PropTypes.number]),
  unit: PropTypes.string,
  size: PropTypes.oneOf(Object.keys(VARIANT_BY_SIZE)),
  color: colorNamePropType,
  style: stylePropType,
};
