import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colorNamePropType, stylePropType } from '../propTypes.js';
import { SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.xs },
});

/**
 * A tip or, with another icon, a notice. children follow body. actionLabel names what pressing the
 * card does. Other props go to Card.
 */
export default function TipCard({
  title, body, icon = 'bulb', iconColor = 'accent', actionLabel = null, style = null,
  children = null, ...cardProps
}) {
  return (
    <Card style={[styles.card, style]} {...cardProps}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        <AppText variant="caption" color="textMuted">{body}</AppText>
        {actionLabel && <AppText variant="label" color="accent">{actionLabel}</AppText>}
        {children}
      </View>
    </Card>
  );
}

TipCard.propTypes = {
  title: PropTypes.string.isRequired,
  body: PropTypes.string.isRequired,
  icon: PropTypes.string,
  iconColor: colorNamePropType,
  actionLabel: PropTypes.string,
  style: stylePropType,
  children: PropTypes.node,
};
