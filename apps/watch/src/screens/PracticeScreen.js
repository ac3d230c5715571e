import PropTypes from 'prop-types';
import { View } from 'react-native';
import LiveFrame from '../components/LiveFrame.js';
import StatusLine from '../components/StatusLine.js';
import { statusItemPropType, textPropType } from '../design-system/propTypes.js';
import { createStylesHook } from '../design-system/scale.js';
import WatchText from '../design-system/WatchText.js';

const useStyles = createStylesHook({
  // The top of the End control's touch area is empty, and overlaps the column.
  column: {
    flexGrow: 1, alignItems: 'center', justifyContent: 'center', marginBottom: -10,
  },
  caption: { maxWidth: 136 },
  headlineRow: {
    flexDirection: 'row', alignItems: 'baseline', gap: 4, marginTop: -3,
  },
  // minHeight keeps the headline still when a cue appears.
  cue: { maxWidth: 170, minHeight: 14, marginVertical: 1 },
});

function PracticeScreen({ viewModel }) {
  const styles = useStyles();
  const { headlineSuffix, grade } = viewModel;

  return (
    <LiveFrame viewModel={viewModel}>
      <View style={styles.column}>
        <WatchText content={viewModel.caption} variant="status" style={styles.caption} />
        <View style={styles.headlineRow} accessible>
          <WatchText content={viewModel.headline} variant={viewModel.headlineStyle} />
          {headlineSuffix && <WatchText content={headlineSuffix} variant="figure" />}
        </View>
        {grade.text !== '' && <WatchText content={grade} variant="subtitle" />}
        <WatchText content={viewModel.cue} variant="cue" maxLineCount={2} style={styles.cue} />
        <StatusLine items={viewModel.statusItems} />
      </View>
    </LiveFrame>
  );
}

PracticeScreen.propTypes = {
  viewModel: PropTypes.shape({
    caption: textPropType.isRequired,
    headline: textPropType.isRequired,
    headlineStyle: PropTypes.oneOf(['shot', 'points']).isRequired,
    headlineSuffix: textPropType,
    grade: textPropType.isRequired,
    cue: textPropType.isRequired,
    statusItems: PropTypes.arrayOf(statusItemPropType).isRequired,
  }).isRequired,
};

export default PracticeScreen;
