import PropTypes from 'prop-types';
import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../../design-system/index.js';
import { useIsLargeText } from '../../design-system/useIsLargeText.js';

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GUTTER },
  column: { gap: GUTTER },
  half: { flex: 1 },
});

/** Two cards of equal width, stacked when the text is large unless canStack is false. */
export default function CardPair({ canStack = true, children }) {
  const isStacked = useIsLargeText() && canStack;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      {Children.map(children, (card) => <View style={!isStacked && styles.half}>{card}</View>)}
    </View>
  );
}

CardPair.propTypes = { canStack: PropTypes.bool, children: PropTypes.node.isRequired };
