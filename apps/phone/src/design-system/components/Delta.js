import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { formatDelta, formatNumber } from '../../utils/formatNumbers.js';
import AppText from './AppText.js';
import Icon from './Icon.js';

/** The arrow must scale like its text: on iOS, the first character sets the line height. */
const UNLIMITED_FONT_SCALE = 0;

const styles = StyleSheet.create({ text: { flexShrink: 1 } });

/** An arrow with the size of value, the non-zero difference of two displayed integers. */
export default function Delta({ value }) {
  const { t } = useTranslation();
  return (
    <AppText variant="label" color="textMuted" aria-label={formatDelta(value, t)} style={styles.text}>
      <Icon name={value > 0 ? 'caret-up' : 'caret-down'} size={14} color="textMuted" maxFontScale={UNLIMITED_FONT_SCALE} />
      {`\u00A0${formatNumber(Math.abs(value))}`}
    </AppText>
  );
}

Delta.propTypes = { value: PropTypes.number.isRequired };
