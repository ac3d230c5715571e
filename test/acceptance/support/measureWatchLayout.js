/**
 * Runs in the browser. Returns the boxes of the controls and text lines in root, the watch's
 * screen, each `{ left, top, right, bottom }` in dp from the screen's top left corner.
 */
export async function measureWatchLayout(root) {
  // react-native-web calls onLayout, which can scroll a list, in a task after the next frame.
  await new Promise((resolve) => { requestAnimationFrame(() => requestIdleCallback(resolve)); });
  const origin = root.getBoundingClientRect();
  const toBox = (rect) => ({
    left: rect.left - origin.left,
    top: rect.top - origin.top,
    right: rect.right - origin.left,
    bottom: rect.bottom - origin.top,
  });

  function measureText(element) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize);
    const bounds = toBox(element.getBoundingClientRect());
    const range = document.createRange();
    range.selectNodeContents(element);
    // A line's rect includes the font's leading. Its glyphs fill the middle 0.8 em.
    const lineBoxes = [...range.getClientRects()].map(toBox).map((box) => ({
      left: Math.max(box.left, bounds.left),
      right: Math.min(box.right, bounds.right),
      top: (box.top + box.bottom) / 2 - 0.4 * fontSize,
      bottom: (box.top + box.bottom) / 2 + 0.4 * fontSize,
    }));
    const isTruncated = element.scrollWidth > element.clientWidth + 1
      || lineBoxes.some((box) => box.top > bounds.bottom);
    return {
      text: element.textContent, fontSize, lineBoxes, isTruncated,
    };
  }

  const elements = [...root.querySelectorAll('*')];
  const isText = (element) => element.firstChild?.nodeType === Node.TEXT_NODE
    && element.textContent !== '' && !element.closest('[aria-hidden=true]');
  return {
    diameter: origin.width,
    isScrollable: elements.some((element) => (
      getComputedStyle(element).overflowY === 'auto' && element.scrollHeight > element.clientHeight
    )),
    controls: [...root.querySelectorAll('[role=button], [role=radio]')].map((element) => (
      { name: element.ariaLabel, box: toBox(element.getBoundingClientRect()) }
    )),
    texts: elements.filter(isText).map(measureText),
  };
}
