import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

/** Styles are written for the smallest round screen, and grow with the diameter. */
export const BASE_DIAMETER = 192;

const UNITLESS_PROPERTIES = ['flex', 'flexGrow', 'flexShrink', 'opacity', 'zIndex'];

export const ScaleContext = createContext(1);

function mapValues(object, mapValue) {
  return Object.fromEntries(Object.entries(object).map(([key, value]) => (
    [key, mapValue(value, key)]
  )));
}

function scaleStyle(style, scale) {
  return mapValues(style, (value, property) => (
    typeof value === 'number' && !UNITLESS_PROPERTIES.includes(property) ? value * scale : value
  ));
}

/** Returns a hook that gives baseStyles at the screen's scale. Each scale is built once. */
export function createStylesHook(baseStyles) {
  const styleSheetByScale = new Map();

  return function useStyles() {
    const scale = useContext(ScaleContext);
    if (!styleSheetByScale.has(scale)) {
      const styles = mapValues(baseStyles, (style) => scaleStyle(style, scale));
      styleSheetByScale.set(scale, StyleSheet.create(styles));
    }
    return styleSheetByScale.get(scale);
  };
}
