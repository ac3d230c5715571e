import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import AlertBadge from '../components/AlertBadge.js';
import LiveFrame from '../components/LiveFrame.js';
import ScoreTiles from '../components/ScoreTiles.js';
import StatusLine from '../components/StatusLine.js';
import { controlPropType, statusItemPropType, textPropType } from '../design-system/propTypes.js';
import WatchText from '../design-system/WatchText.js';

const styles = StyleSheet.create({ tileArea: { flexGrow: 1 } });

function ScoreScreen({ viewModel }) {
  return (
    <LiveFrame viewModel={viewModel}>
      <WatchText content={viewModel.headline} variant="subtitle" />
      <StatusLine items={viewModel.statusItems} />
      <View style={styles.tileArea}>
        <ScoreTiles tiles={viewModel.tiles} />
        {viewModel.alert && <AlertBadge alert={viewModel.alert} />}
      </View>
    </LiveFrame>
  );
}

ScoreScreen.propTypes = {
  viewModel: PropTypes.shape({
    headline: textPropType.isRequired,
    statusItems: PropTypes.arrayOf(statusItemPropType).isRequired,
    tiles: PropTypes.arrayOf(controlPropType).isRequired,
    alert: PropTypes.shape({}),
  }).isRequired,
};

export default ScoreScreen;
