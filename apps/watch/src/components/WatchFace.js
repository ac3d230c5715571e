import { COLOR_BY_TOKEN } from '@tinless/watch-state';
import PropTypes from 'prop-types';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BASE_DIAMETER, ScaleContext } from '../design-system/scale.js';

const styles = StyleSheet.create({
  screen: {
    flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: COLOR_BY_TOKEN.background,
  },
});

/** Gives its children the largest square that fits the screen, and the scale for their styles. */
function WatchFace({ children }) {
  const [diameter, setDiameter] = useState(BASE_DIAMETER);

  function measureScreen({ nativeEvent: { layout } }) {
    setDiameter(Math.min(layout.width, layout.height) || BASE_DIAMETER);
  }

  return (
    <View style={styles.screen} onLayout={measureScreen}>
      <ScaleContext.Provider value={diameter / BASE_DIAMETER}>
        <View style={{ width: diameter, height: diameter }}>{children}</View>
      </ScaleContext.Provider>
    </View>
  );
}

WatchFace.propTypes = { children: PropTypes.node.isRequired };

export default WatchFace;
