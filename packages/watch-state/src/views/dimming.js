function dimTextColor(color) {
  return color === 'onAccent' ? 'accent' : color;
}

/** Removes control's fill and keeps its border, because an OLED pixel draws power only when lit. */
function dimControl(control) {
  return {
    ...control,
    fillColor: 'background',
    textColor: dimTextColor(control.textColor),
    captionColor: dimTextColor(control.captionColor),
  };
}

function dimBlock(block) {
  if (block.control) return { ...block, control: dimControl(block.control) };
  if (block.controls) return { ...block, controls: block.controls.map(dimControl) };
  return block;
}

/** Returns view in the colours for ambient mode and low battery. */
export function dimView(view) {
  if (view.layout === 'list') return { ...view, blocks: view.blocks.map(dimBlock) };
  return {
    ...view,
    ...(view.tiles && { tiles: view.tiles.map(dimControl) }),
    ...(view.alert && { alert: { ...view.alert, fillColor: 'surfaceRaised', textColor: 'text' } }),
    controls: view.controls.map(dimControl),
  };
}
