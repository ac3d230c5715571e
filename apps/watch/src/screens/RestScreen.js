import PropTypes from 'prop-types';
import { View } from 'react-native';
import LiveFrame from '../components/LiveFrame.js';
import ScoreTiles from '../components/ScoreTiles.js';
import StatusLine from '../components/StatusLine.js';
import { controlPropType, statusItemPropType, textPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  // Digits have no descenders, so the countdown needs less than its line height.
  timerRow: {
    flexDirection: 'row', alignItems: 'center', gap: 7, marginVertical: -3,
  },
  // The top of the tiles' touch areas is empty, and overlaps the column.
  column: {
    flex: 1, alignItems: 'center', justifyContent: 'space-evenly', maxWidth: 172, marginBottom: -15,
  },
});

function RestScreen({ viewModel }) {
  const styles = useStyles();

  return (
    <LiveFrame viewModel={viewModel}>
      <View style={styles.column}>
        <WatchText content={viewModel.headline} variant="status" />
        <View style={styles.timerRow}>
          <WatchText content={viewModel.countdown} variant="shot" />
          <StatusLine items={viewModel.statusItems} isStacked />
        </View>
        <WatchText content={viewModel.cue} variant="cue" maxLineCount={2} />
      </View>
      <ScoreTiles tiles={viewModel.tiles} />
    </LiveFrame>
  );
}

RestScreen.propTypes = {
  viewModel: PropTypes.shape({
    headline: textPropType.isRequired,
    countdown: textPropType.isRequired,
    cue: textPropType.isRequired,
    statusItems: PropTypes.arrayOf(statusItemPropType).isRequired,
    tiles: PropTypes.arrayOf(controlPropType).isRequired,
  }).isRequired,
};

export default RestScreen;
