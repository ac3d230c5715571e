import PropTypes from 'prop-types';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { stylePropType } from '../propTypes.js';
import { GUTTER, RADII, SPACING } from '../spacing.js';
import AppText from './AppText.js';
import SplitRow from './SplitRow.js';
import Touchable from './Touchable.js';

const useStyles = createThemedStyles(({ colors, outline, cardShadow }) => ({
  card: {
    ...outline,
    gap: GUTTER,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: cardShadow,
  },
  headerText: { maxWidth: '100%' },
}));

/**
 * A rounded surface, pressable when onPress is given. accessory sits opposite title; a string
 * becomes a muted caption. Other props go to the container.
 */
export default function Card({
  title = null, accessory = null, onPress = null, style = null, children = null, ...containerProps
}) {
  const styles = useStyles();
  const cardStyle = [styles.card, style];
  const content = (
    <>
      {title && (
        <SplitRow>
          <AppText variant="heading" role="heading" style={styles.headerText}>{title}</AppText>
          {typeof accessory === 'string'
            ? <AppText variant="caption" color="textMuted" style={styles.headerText}>{accessory}</AppText>
            : accessory}
        </SplitRow>
      )}
      {children}
    </>
  );

  return onPress
    ? <Touchable onPress={onPress} style={cardStyle} {...containerProps}>{content}</Touchable>
    : <View style={cardStyle} {...containerProps}>{content}</View>;
}

Card.propTypes = {
  title: PropTypes.string,
  accessory: PropTypes.node,
  onPress: PropTypes.func,
  style: stylePropType,
  children: PropTypes.node,
};
