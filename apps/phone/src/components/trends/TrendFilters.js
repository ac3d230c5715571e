import { COACHED_MEASUREMENTS, SHOT_TYPES, STROKE_SIDES } from '@tinless/core';
import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SelectChip, SPACING } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';
import { formatMetricName } from './formatMetricName.js';
import SessionFilterChip from './SessionFilterChip.js';

const METRICS = ['score', 'consistency', ...COACHED_MEASUREMENTS];

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, marginVertical: -SPACING.xs,
  },
  // With large text a chip is taller than MIN_TOUCH_SIZE, so rows need an explicit gap.
  largeText: { rowGap: SPACING.sm, marginVertical: 0 },
});

/** The choices of the detailed chart. onChange receives an object with the one that changed. */
export default function TrendFilters({ choices, onChange }) {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const optionsByName = {
    metric: METRICS.map((value) => ({ value, label: formatMetricName(value, t) })),
    shotType: [
      { value: null, label: t('trends:history.allShots') },
      ...SHOT_TYPES.map((value) => ({ value, label: t(`terms:shotType.${value}`) })),
    ],
    strokeSide: [
      { value: null, label: t('trends:history.bothSides') },
      ...STROKE_SIDES.map((value) => ({ value, label: t(`terms:strokeSide.${value}`) })),
    ],
  };
  return (
    <View style={[styles.chips, isLargeText && styles.largeText]}>
      {Object.entries(optionsByName).map(([name, options]) => (
        <SelectChip
          key={name}
          label={t(`trends:history.filter.${name}`)}
          options={options}
          value={choices[name]}
          onChange={(value) => onChange({ [name]: value })}
        />
      ))}
      <SessionFilterChip
        value={choices.sessionFilter}
        onChange={(sessionFilter) => onChange({ sessionFilter })}
      />
    </View>
  );
}

TrendFilters.propTypes = {
  choices: PropTypes.objectOf(PropTypes.string).isRequired,
  onChange: PropTypes.func.isRequired,
};
