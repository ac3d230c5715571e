import PropTypes from 'prop-types';
import LiveFrame from '../components/LiveFrame.js';
import ScoreTiles from '../components/ScoreTiles.js';
import { controlPropType, textPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  // Digits have no descenders, so the countdown needs less than its line height.
  countdown: { marginTop: -4, marginBottom: -2 },
  cue: { maxWidth: 176 },
});

function RestScreen({ viewModel }) {
  const styles = useStyles();

  return (
    <LiveFrame viewModel={viewModel}>
      <WatchText content={viewModel.headline} variant="buttonSmall" />
      <WatchText content={viewModel.countdown} variant="points" style={styles.countdown} />
      <WatchText content={viewModel.cue} variant="footnote" style={styles.cue} />
      <ScoreTiles tiles={viewModel.tiles} />
    </LiveFrame>
  );
}

RestScreen.propTypes = {
  viewModel: PropTypes.shape({
    headline: textPropType.isRequired,
    countdown: textPropType.isRequired,
    cue: textPropType.isRequired,
    tiles: PropTypes.arrayOf(controlPropType).isRequired,
  }).isRequired,
};

export default RestScreen;
