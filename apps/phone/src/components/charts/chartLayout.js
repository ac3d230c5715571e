import { scaleLinear } from 'victory-vendor/d3-scale';
import { TYPOGRAPHY } from '../../design-system/index.js';

/** Upper limit on fontScale for tick labels, because the chart's height is fixed. */
const MAX_LABEL_FONT_SCALE = 1.3;
/** Mean advance of a digit or letter of Inter, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;
const LABEL_GAP = 8;
/** Padding in points for a marker on the top or right edge of the plot. */
const MARKER_MARGIN = 8;
const TICK_STEPS = [5, 10, 20, 25, 30, 40, 50, 75, 100, 200, 500];
const MIN_INTERVAL_COUNT = 2;
const MAX_INTERVAL_COUNT = 3;

/** Returns evenly spaced round tick values that enclose values, which are from 0 to 1,000. */
function getRoundTicks(values) {
  const minimum = Math.min(...values);
  const maximum = Math.max(...values);
  const countIntervals = (step) => Math.ceil(maximum / step) - Math.floor(minimum / step);
  const step = TICK_STEPS.find((candidate) => countIntervals(candidate) <= MAX_INTERVAL_COUNT);
  const intervalCount = Math.max(MIN_INTERVAL_COUNT, countIntervals(step));
  const firstIndex = Math.max(0, Math.ceil(maximum / step) - intervalCount);
  return Array.from({ length: intervalCount + 1 }, (_, index) => (firstIndex + index) * step);
}

/** Returns the ticks whose labels fit inside width without overlap, at a constant stride. */
function selectFittingTicks(ticks, { width, scaleX, measureLabel }) {
  const getLeft = (tick) => scaleX(tick.value) - measureLabel(tick.label) / 2;
  const getRight = (tick) => scaleX(tick.value) + measureLabel(tick.label) / 2;
  const visibleTicks = ticks.filter((tick) => getLeft(tick) >= 0 && getRight(tick) <= width);
  const takeEvery = (stride) => visibleTicks.filter((_, index) => index % stride === 0);
  const hasOverlap = (candidates) => candidates.slice(1)
    .some((tick, index) => getLeft(tick) < getRight(candidates[index]) + LABEL_GAP / 2);

  let stride = 1;
  while (hasOverlap(takeEvery(stride))) stride += 1;
  return takeEvery(stride);
}

/** Returns a chart's padding, ticks and scales, in points. */
export function createChartLayout({
  width, height, fontScale, xDomain, xTicks, yValues, yUnit,
}) {
  const fontSize = TYPOGRAPHY.footnote.fontSize * Math.min(fontScale, MAX_LABEL_FONT_SCALE);
  const measureLabel = (label) => String(label).length * fontSize * CHARACTER_WIDTH_RATIO;
  const labelRowHeight = fontSize + LABEL_GAP;
  const yTicks = getRoundTicks(yValues);
  const yDomain = [yTicks[0], yTicks[yTicks.length - 1]];
  const padding = {
    left: measureLabel(yDomain[1]) + LABEL_GAP + 1,
    right: MARKER_MARGIN,
    top: MARKER_MARGIN + (yUnit ? labelRowHeight : 0),
    bottom: labelRowHeight + LABEL_GAP / 2,
  };
  const scaleX = scaleLinear(xDomain, [padding.left, width - padding.right]);
  const scaleY = scaleLinear(yDomain, [height - padding.bottom, padding.top]);
  return {
    width,
    height,
    padding,
    fontSize,
    labelGap: LABEL_GAP,
    domain: { x: xDomain, y: yDomain },
    xTicks: selectFittingTicks(xTicks, { width, scaleX, measureLabel }),
    yTicks,
    scaleX,
    scaleY,
  };
}
