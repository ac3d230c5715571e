import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { colorNamePropType } from '../propTypes.js';
import { SPACING } from '../spacing.js';
import AppText from './AppText.js';
import Card from './Card.js';
import Icon from './Icon.js';

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start' },
  text: { flex: 1, gap: SPACING.xs },
});

/** A tip or, with another icon, a notice. children follow body. Other props go to Card. */
export default function TipCard({
  title, body = null, icon = 'bulb', iconColor = 'accent', children = null, ...cardProps
}) {
  return (
    <Card style={styles.card} {...cardProps}>
      <Icon name={icon} color={iconColor} />
      <View style={styles.text}>
        <AppText variant="heading">{title}</AppText>
        {body && <AppText variant="caption" color="textMuted">{body}</AppText>}
        {children}
      </View>
    </Card>
  );
}

TipCard.propTypes = {
  title: PropTypes.string.isRequired,
  body: PropTypes.string,
  icon: PropTypes.string,
  iconColor: colorNamePropType,
  children: PropTypes.node,
};
