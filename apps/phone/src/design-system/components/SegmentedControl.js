import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useIsLargeText } from '../useIsLargeText.js';
import { createThemedStyles } from '../createThemedStyles.js';
import { optionsPropType, optionValuePropType } from '../propTypes.js';
import { GUTTER, RADII, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Touchable from './Touchable.js';

/** Labels of up to this many characters stay side by side with large text. */
const MAX_SHORT_LABEL_LENGTH = 5;

const useStyles = createThemedStyles(({ colors, outline }) => ({
  track: { ...outline, borderRadius: RADII.control, backgroundColor: colors.surfaceRaised },
  inline: { flexDirection: 'row' },
  segment: { padding: RADII.control - RADII.segment },
  equalWidth: { flex: 1 },
  face: {
    flexGrow: 1, justifyContent: 'center', padding: SPACING.xs, borderRadius: RADII.segment,
  },
  compactFace: { paddingHorizontal: GUTTER },
  selectedFace: { backgroundColor: colors.accent },
}));

/** A choice among a few options. label names the group; isCompact sizes it to its text. */
export default function SegmentedControl({
  label, options, value, onChange, isCompact = false,
}) {
  const styles = useStyles();
  const hasLongLabel = options.some((option) => option.label.length > MAX_SHORT_LABEL_LENGTH);
  const isStacked = useIsLargeText() && hasLongLabel;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.inline]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, !isCompact && !isStacked && styles.equalWidth]}
          >
            <View
              style={[
                styles.face, isCompact && styles.compactFace, isSelected && styles.selectedFace,
              ]}
            >
              <AppText variant="label" color={isSelected ? 'onAccent' : 'textMuted'} align="center">
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

SegmentedControl.propTypes = {
  label: PropTypes.string.isRequired,
  options: optionsPropType.isRequired,
  value: optionValuePropType.isRequired,
  onChange: PropTypes.func.isRequired,
  isCompact: PropTypes.bool,
};
