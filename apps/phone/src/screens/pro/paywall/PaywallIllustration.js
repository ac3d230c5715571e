import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { CourtIllustration, SPACING } from '../../../design-system/index.js';

const MIN_LEGIBLE_HEIGHT = 64;

const styles = StyleSheet.create({ space: { flexGrow: 1, marginTop: -SPACING.sm } });

/** Fills the paywall's unused height, and is blank below MIN_LEGIBLE_HEIGHT. */
export default function PaywallIllustration() {
  const [height, setHeight] = useState(0);
  return (
    <View style={styles.space} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      {height >= MIN_LEGIBLE_HEIGHT && <CourtIllustration style={StyleSheet.absoluteFill} />}
    </View>
  );
}
