import PropTypes from 'prop-types';
import { View } from 'react-native';
import { statusItemPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';

const MAX_UNCONDENSED_ITEM_COUNT = 2;

const useStyles = createStylesHook({
  row: {
    flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 6,
  },
  item: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});

function StatusLine({ items }) {
  const styles = useStyles();
  const variant = items.length > MAX_UNCONDENSED_ITEM_COUNT ? 'statusCondensed' : 'status';

  return (
    <View style={styles.row}>
      {items.map((item) => (
        <View key={item.id} style={styles.item} accessible aria-label={item.accessibilityLabel}>
          {item.icon && <WatchIcon icon={item.icon} color={item.iconColor} size={11} />}
          <WatchText content={{ text: item.text, color: item.color }} variant={variant} />
        </View>
      ))}
    </View>
  );
}

StatusLine.propTypes = { items: PropTypes.arrayOf(statusItemPropType).isRequired };

export default StatusLine;
