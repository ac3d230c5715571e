import { StyleSheet } from 'react-native';
import {
  Defs, LinearGradient, Rect, Stop, Svg,
} from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext.js';

const GRADIENT_START_COLOR = '#1F2B6C';

export default function CardBackground() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="shareCardGradient" x1="0.2" y1="0" x2="0.55" y2="0.75">
          <Stop offset="0" stopColor={GRADIENT_START_COLOR} />
          <Stop offset="1" stopColor={colors.background} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#shareCardGradient)" />
    </Svg>
  );
}
