import PropTypes from 'prop-types';
import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../context/ThemeContext.js';
import { createThemedStyles } from '../createThemedStyles.js';
import { GUTTER, RADII, SPACING } from '../spacing.js';
import { TYPOGRAPHY } from '../typography.js';
import { useAnnouncement } from '../useAnnouncement.js';
import AppText from './AppText.js';
import SplitRow from './SplitRow.js';

const useStyles = createThemedStyles(({ colors }) => ({
  field: { gap: SPACING.sm },
  input: {
    minHeight: SPACING.xxl,
    padding: GUTTER,
    borderWidth: 1.5,
    borderColor: colors.border,
    borderRadius: RADII.control,
    backgroundColor: colors.surfaceRaised,
    color: colors.text,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.button.fontSize,
  },
  multiline: { minHeight: 2 * SPACING.xxl, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: colors.gradeText.red },
}));

/** A labelled input with its error, and a counter for maxLength. Other props go to TextInput. */
export default function TextField({
  label, value, error = null, maxLength = undefined, multiline = false, onBlur = null, ...inputProps
}) {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);

  const leaveField = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={styles.field}>
      <SplitRow>
        <AppText variant="heading">{label}</AppText>
        {maxLength !== undefined && (
          <AppText variant="caption" color="textMuted" isTabular>{`${value.length}/${maxLength}`}</AppText>
        )}
      </SplitRow>
      <TextInput
        aria-label={label}
        value={value}
        maxLength={maxLength}
        multiline={multiline}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={leaveField}
        style={[
          styles.input,
          multiline && styles.multiline,
          isFocused && styles.focused,
          error && styles.invalid,
        ]}
        {...inputProps}
      />
      {error && <AppText variant="caption" color="red" role="alert">{error}</AppText>}
    </View>
  );
}

TextField.propTypes = {
  label: PropTypes.string.isRequired,
  value: PropTypes.string.isRequired,
  error: PropTypes.string,
  maxLength: PropTypes.number,
  multiline: PropTypes.bool,
  onBlur: PropTypes.func,
};
