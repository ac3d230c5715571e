import PropTypes from 'prop-types';
import { View } from 'react-native';
import LiveFrame from '../components/LiveFrame.js';
import StatusLine from '../components/StatusLine.js';
import { statusItemPropType, textPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  column: { alignItems: 'center', marginBottom: -5 },
  headline: { maxWidth: 148 },
  // The line keeps its height while empty, so the shot name stays still when a cue appears.
  cue: {
    maxWidth: 176, minHeight: 14, marginTop: 2, marginBottom: 4,
  },
});

function PracticeScreen({ viewModel }) {
  const styles = useStyles();

  return (
    <LiveFrame viewModel={viewModel}>
      <View style={styles.column}>
        <WatchText content={viewModel.caption} variant="buttonSmall" />
        <WatchText content={viewModel.headline} variant="shot" style={styles.headline} />
        {viewModel.grade.text !== '' && <WatchText content={viewModel.grade} variant="subtitle" />}
        <WatchText content={viewModel.cue} variant="body" style={styles.cue} />
        <StatusLine items={viewModel.statusItems} />
      </View>
    </LiveFrame>
  );
}

PracticeScreen.propTypes = {
  viewModel: PropTypes.shape({
    caption: textPropType.isRequired,
    headline: textPropType.isRequired,
    grade: textPropType.isRequired,
    cue: textPropType.isRequired,
    statusItems: PropTypes.arrayOf(statusItemPropType).isRequired,
  }).isRequired,
};

export default PracticeScreen;
