import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourtIllustration, GUTTER } from '../../design-system/index.js';

/** Just under CourtIllustration's own ratio, so that it always fits. */
const WIDTH_PER_HEIGHT = 1.9;
const MIN_LEGIBLE_HEIGHT = 64;

const styles = StyleSheet.create({
  space: { flexGrow: 1, marginBottom: -GUTTER },
  centered: {
    position: 'absolute', width: '100%', height: '100%', justifyContent: 'center',
  },
});

/** Fills the height that the paywall has to spare, so that the plans stay in view. */
export default function PaywallIllustration() {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.space} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_LEGIBLE_HEIGHT && (
        <View style={styles.centered}>
          <CourtIllustration width={height * WIDTH_PER_HEIGHT} />
        </View>
      )}
    </View>
  );
}
