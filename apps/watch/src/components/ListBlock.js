import { BLOCK_TYPES } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { colorPropType, controlPropType, iconPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchIcon from '../design-system/WatchIcon.js';
import WatchText from '../design-system/WatchText.js';
import ControlGrid from './ControlGrid.js';
import Figures from './Figures.js';
import PillButton from './PillButton.js';
import Segments from './Segments.js';
import Stepper from './Stepper.js';
import Toggles from './Toggles.js';

const useStyles = createStylesHook({
  text: { maxWidth: 152, marginBottom: 2 },
  label: { marginTop: 3 },
  // Digits have no descenders, so a large number needs less than its line height.
  shot: { marginTop: -5, marginBottom: -1 },
});

function ListBlock({ block }) {
  const styles = useStyles();

  switch (block.type) {
    case 'icon':
      return <WatchIcon icon={block.icon} color={block.color} size={24} />;
    case 'button':
      return <PillButton control={block.control} size={block.size} />;
    case 'segments':
      return <Segments controls={block.controls} />;
    case 'toggles':
      return <Toggles controls={block.controls} />;
    case 'grid':
      return <ControlGrid controls={block.controls} />;
    case 'stepper':
      return <Stepper value={block.value} label={block.label} controls={block.controls} />;
    case 'figures':
      return <Figures figures={block.figures} />;
    default:
      return (
        <WatchText
          content={block}
          variant={block.style}
          maxLineCount={0}
          style={[styles.text, styles[block.style]]}
        />
      );
  }
}

ListBlock.propTypes = {
  block: PropTypes.shape({
    type: PropTypes.oneOf(BLOCK_TYPES).isRequired,
    icon: iconPropType,
    color: colorPropType,
    style: PropTypes.string,
    size: PropTypes.string,
    value: PropTypes.string,
    label: PropTypes.string,
    control: controlPropType,
    controls: PropTypes.arrayOf(controlPropType),
    figures: PropTypes.arrayOf(PropTypes.shape({})),
  }).isRequired,
};

export default ListBlock;
