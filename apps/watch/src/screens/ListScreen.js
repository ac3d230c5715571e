import PropTypes from 'prop-types';
import { ScrollView } from 'react-native';
import ListBlock from '../components/ListBlock.js';
import PillButton from '../components/PillButton.js';
import { controlPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';

const useStyles = createStylesHook({
  content: {
    flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingTop: 17, paddingBottom: 21,
  },
});

/** Home, match setup, the summary, the pickers and every prompt. */
function ListScreen({ viewModel: { blocks, backControl } }) {
  const styles = useStyles();

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {blocks.map((block) => <ListBlock key={block.id} block={block} />)}
      {backControl && <PillButton control={backControl} size="regular" />}
    </ScrollView>
  );
}

ListScreen.propTypes = {
  viewModel: PropTypes.shape({
    blocks: PropTypes.arrayOf(PropTypes.shape({ id: PropTypes.string.isRequired })).isRequired,
    backControl: controlPropType,
  }).isRequired,
};

export default ListScreen;
