import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDelta, formatNumber } from '../../utils/formatNumbers.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const UP_ARROW = { icon: 'caret-up', color: 'green' };
const DOWN_ARROW = { icon: 'caret-down', color: 'red' };

/** The arrow must scale like its text: on iOS, the first character sets the line height. */
const UNLIMITED_FONT_SCALE = 0;

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

/**
 * An arrow with the size of a change, then suffix. value is the integer difference of two displayed
 * figures. isNeutral mutes a change that is neither better nor worse.
 */
export default function Delta({ value, suffix = null, isNeutral = false }) {
  const { t } = useTranslation();
  const arrow = value > 0 ? UP_ARROW : DOWN_ARROW;
  const color = isNeutral || value === 0 ? 'textMuted' : arrow.color;
  const description = formatDelta(value, t);
  const appendSuffix = (text) => (suffix ? `${text} ${suffix}` : text);

  return (
    <AppText variant="label" color={color} aria-label={appendSuffix(description)} style={styles.text}>
      {value !== 0 && (
        <Icon name={arrow.icon} size={14} color={color} maxFontScale={UNLIMITED_FONT_SCALE} />
      )}
      {appendSuffix(value === 0 ? description : `\u00A0${formatNumber(Math.abs(value))}`)}
    </AppText>
  );
}

Delta.propTypes = {
  value: PropTypes.number.isRequired,
  suffix: PropTypes.string,
  isNeutral: PropTypes.bool,
};
