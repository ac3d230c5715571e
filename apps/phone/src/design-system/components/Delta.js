import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatNumber, MISSING_VALUE } from '../../utils/formatNumbers.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

const COLOR_BY_DIRECTION = { up: 'green', down: 'red', none: 'textMuted' };

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2,
  },
  text: { flexShrink: 1 },
});

function getDirection(value) {
  if (value === 0) return 'none';
  return value > 0 ? 'up' : 'down';
}

/**
 * An arrow with the size of a change, then suffix. value is the integer difference of two displayed
 * figures, or null. isNeutral mutes a change that is neither better nor worse.
 */
export default function Delta({ value = null, suffix = null, isNeutral = false }) {
  const { t } = useTranslation();
  if (value === null) {
    return <AppText variant="label" color="textMuted" aria-hidden>{MISSING_VALUE}</AppText>;
  }

  const direction = getDirection(value);
  const color = isNeutral ? 'textMuted' : COLOR_BY_DIRECTION[direction];
  const amount = formatNumber(Math.abs(value));
  const description = t(`delta.${direction}`, { amount });
  const appendSuffix = (text) => (suffix ? `${text} ${suffix}` : text);

  return (
    <View accessible aria-label={appendSuffix(description)} style={styles.row}>
      {value !== 0 && <Icon name={`caret-${direction}`} size={16} color={color} />}
      <AppText variant="label" color={color} style={styles.text}>
        {appendSuffix(value === 0 ? description : amount)}
      </AppText>
    </View>
  );
}

Delta.propTypes = { value: PropTypes.number, suffix: PropTypes.string, isNeutral: PropTypes.bool };
