import PropTypes from 'prop-types';
import { View } from 'react-native';
import { statusItemPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const MAX_UNCONDENSED_ITEM_COUNT = 2;

const useStyles = createStylesHook({
  row: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

/** With isStacked, the first item has a row of its own. */
function StatusLine({ items, isStacked = false }) {
  const styles = useStyles();
  const variant = items.length > MAX_UNCONDENSED_ITEM_COUNT ? 'statusCondensed' : 'status';
  const itemViews = items.map((item) => (
    <View key={item.id} style={styles.item} accessible aria-label={item.accessibilityLabel}>
      {item.icon && <WatchIcon icon={item.icon} color={item.iconColor} size={11} />}
      <WatchText content={{ text: item.text, color: item.color }} variant={variant} />
    </View>
  ));

  return (
    <View>
      {isStacked && <View style={styles.row}>{itemViews[0]}</View>}
      <View style={styles.row}>{isStacked ? itemViews.slice(1) : itemViews}</View>
    </View>
  );
}

StatusLine.propTypes = {
  items: PropTypes.arrayOf(statusItemPropType).isRequired,
  isStacked: PropTypes.bool,
};

export default StatusLine;
