import PropTypes from 'prop-types';
import { useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import ListBlock from '../components/ListBlock.js';
import PillButton from '../components/PillButton.js';
import RimRing from '../components/RimRing.js';
import TimeOfDay from '../components/TimeOfDay.js';
import { controlPropType, ringPropType } from '../design-system/propTypes.js';
import { createStylesHook, ScaleContext } from '../design-system/scale.js';

/** The distance from the first block to where the circle becomes narrower than a regular button. */
const VISIBLE_COLUMN_HEIGHT = 160;

const useStyles = createStylesHook({
  content: { flexGrow: 1, paddingBottom: 20 },
  blocks: { flexGrow: 1, justifyContent: 'center' },
  block: { alignItems: 'center' },
  // A small button is mostly touch area, which can cover the time of day.
  leadingSmallButton: { marginTop: -18 },
});

function ListScreen({ viewModel }) {
  const styles = useStyles();
  const {
    blocks, visibleBlockId, backControl, ring, isDimmed,
  } = viewModel;
  const scale = useContext(ScaleContext);
  const scrollView = useRef(null);

  function scrollToBlock({ nativeEvent: { layout } }) {
    const overflow = layout.y + layout.height - VISIBLE_COLUMN_HEIGHT * scale;
    if (overflow > 0) scrollView.current.scrollTo({ y: overflow, animated: false });
  }

  return (
    <>
      <ScrollView ref={scrollView} contentContainerStyle={styles.content}>
        <TimeOfDay />
        <View style={[styles.blocks, blocks[0].size === 'small' && styles.leadingSmallButton]}>
          {blocks.map((block) => (
            <View
              key={block.id}
              style={styles.block}
              onLayout={block.id === visibleBlockId ? scrollToBlock : undefined}
            >
              <ListBlock block={block} />
            </View>
          ))}
          {backControl && <PillButton control={backControl} size="regular" />}
        </View>
      </ScrollView>
      {ring && <RimRing ring={ring} isDimmed={isDimmed} />}
    </>
  );
}

ListScreen.propTypes = {
  viewModel: PropTypes.shape({
    blocks: PropTypes.arrayOf(PropTypes.shape({
      id: PropTypes.string.isRequired,
      size: PropTypes.string,
    })).isRequired,
    visibleBlockId: PropTypes.string,
    backControl: controlPropType,
    ring: ringPropType,
    isDimmed: PropTypes.bool,
  }).isRequired,
};

export default ListScreen;
