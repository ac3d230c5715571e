/** Wear OS's quality rules, in dp and sp. */
const MIN_TOUCH_TARGET_SIZE = 48;
const MIN_FONT_SIZE = 12;

/** Allows for subpixel layout. */
const TOLERANCE = 0.5;

function areOverlapping(first, second) {
  return Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE
    && Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE;
}

function isInsideCircle(box, diameter) {
  const radius = diameter / 2;
  const offsetX = Math.max(radius - box.left, box.right - radius);
  const offsetY = Math.max(radius - box.top, box.bottom - radius);
  return Math.hypot(offsetX, offsetY) <= radius;
}

/** items are `{ name, box }`. */
function findOverlaps(items) {
  return items.flatMap((item, index) => items.slice(index + 1)
    .filter((other) => areOverlapping(item.box, other.box))
    .map((other) => `"${item.name}" overlaps "${other.name}"`));
}

function findSmallTouchTargets({ controls }) {
  return controls
    .map(({ name, box }) => ({ name, size: Math.min(box.right - box.left, box.bottom - box.top) }))
    .filter(({ size }) => size < MIN_TOUCH_TARGET_SIZE - TOLERANCE)
    .map(({ name, size }) => `"${name}" has a touch target of ${size} dp`);
}

/** Save counts as visible when a minimum touch target at its centre is inside the circle. */
function findHiddenSave({ controls, diameter }) {
  const saveControl = controls.find(({ name }) => name === 'Save');
  if (!saveControl) return [];
  const left = (diameter - MIN_TOUCH_TARGET_SIZE) / 2;
  const target = { ...saveControl.box, left, right: left + MIN_TOUCH_TARGET_SIZE };
  return isInsideCircle(target, diameter) ? [] : ['"Save" is not visible without scrolling'];
}

/** Returns a description of each rule that layout, from measureWatchLayout, violates. */
export function findWatchLayoutViolations(layout) {
  const lines = layout.texts
    .flatMap(({ text, lineBoxes }) => lineBoxes.map((box) => ({ name: text, box })));
  return [
    ...findSmallTouchTargets(layout),
    ...findHiddenSave(layout),
    ...findOverlaps(layout.controls),
    ...findOverlaps(lines),
    ...layout.texts
      .filter(({ fontSize }) => fontSize < MIN_FONT_SIZE)
      .map(({ text, fontSize }) => `"${text}" is ${fontSize} sp`),
    ...layout.texts
      .filter(({ isTruncated }) => isTruncated)
      .map(({ text }) => `"${text}" is truncated`),
    ...lines
      .filter(({ box }) => !layout.isScrollable && !isInsideCircle(box, layout.diameter))
      .map(({ name }) => `"${name}" crosses the rim`),
  ];
}
