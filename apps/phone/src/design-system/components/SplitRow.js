import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { stylePropType } from '../propTypes.js';
import { SPACING } from '../spacing.js';

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});

/** Spreads its children across a line, and wraps those that do not fit. */
export default function SplitRow({ style = null, children }) {
  return <View style={[styles.row, style]}>{children}</View>;
}

SplitRow.propTypes = { style: stylePropType, children: PropTypes.node.isRequired };
