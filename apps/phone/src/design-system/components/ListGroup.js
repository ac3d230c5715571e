import PropTypes from 'prop-types';
import { Children } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../createThemedStyles.js';
import { SPACING } from '../spacing.js';
import Card from './Card.js';

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: 0, paddingVertical: SPACING.xs },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
}));

/** A card of rows with a divider between each pair. */
export default function ListGroup({ children }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <View key={row.key} style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

ListGroup.propTypes = { children: PropTypes.node.isRequired };
