const COLORS_BY_VARIANT = {
  primary: { fillColor: 'accent', borderColor: 'accent', textColor: 'onAccent' },
  secondary: { fillColor: 'surfaceRaised', borderColor: 'surfaceRaised', textColor: 'text' },
  unselected: { fillColor: 'surfaceRaised', borderColor: 'surfaceRaised', textColor: 'textMuted' },
  disabled: { fillColor: 'surface', borderColor: 'surface', textColor: 'textDisabled' },
  outlined: { fillColor: 'background', borderColor: 'accent', textColor: 'accent' },
  marker: { fillColor: 'background', borderColor: 'surfaceRaised', textColor: 'accent' },
  link: { fillColor: 'background', borderColor: 'background', textColor: 'accent' },
  muted: { fillColor: 'background', borderColor: 'background', textColor: 'textMuted' },
  destructive: { fillColor: 'surfaceRaised', borderColor: 'surfaceRaised', textColor: 'red' },
  destructiveLink: { fillColor: 'background', borderColor: 'background', textColor: 'red' },
};

export function createText(text, color = 'text', accessibilityLabel = text) {
  return { text, color, accessibilityLabel };
}

/** Returns a control whose id is `action`, also while disabled. caption is a second text line. */
export function createControl(action, {
  label = null, caption = null, icon = null, accessibilityLabel = label, variant = 'secondary',
  isEnabled = true, isSelected = false,
}) {
  const { fillColor, borderColor, textColor } = COLORS_BY_VARIANT[variant];
  return {
    id: action,
    label,
    caption,
    icon,
    accessibilityLabel,
    action: isEnabled ? action : null,
    isSelected,
    fillColor,
    borderColor,
    textColor,
    captionColor: textColor === 'text' ? 'textMuted' : textColor,
  };
}

export function createIconBlock(icon, color = 'accent') {
  return {
    id: 'icon', type: 'icon', icon, color,
  };
}

export function createTextBlock(id, style, text, color = 'text') {
  return {
    id, type: 'text', style, ...createText(text, color),
  };
}

export function createLabelBlock(id, text) {
  return createTextBlock(`${id}Label`, 'label', text, 'textMuted');
}

/** Returns iconBlock, if any, above the title and body that are translated under textKey. */
export function createMessageBlocks(textKey, iconBlock, t) {
  return [
    iconBlock,
    createTextBlock('title', 'title', t(`${textKey}.title`)),
    createTextBlock('body', 'body', t(`${textKey}.body`), 'textMuted'),
  ];
}

export function createButtonBlock(action, { size = 'regular', ...controlOptions }) {
  return {
    id: action, type: 'button', size, control: createControl(action, controlOptions),
  };
}

export function createPrimaryButtonBlock(action, label) {
  return createButtonBlock(action, { label, variant: 'primary' });
}

export function createLinkBlock(action, label, variant = 'link') {
  return createButtonBlock(action, { label, variant });
}

/** Returns two controls side by side, each with its caption above its label. */
export function createTogglesBlock(id, controls) {
  return { id, type: 'toggles', controls };
}

/** Returns controls in two columns, each with its label below its icon. */
export function createGridBlock(id, controls) {
  return { id, type: 'grid', controls };
}

function createStepControl(icon, { action, accessibilityLabel, isEnabled }) {
  return createControl(action, {
    icon, accessibilityLabel, isEnabled, variant: isEnabled ? 'secondary' : 'disabled',
  });
}

/** decrement and increment are each `{ action, accessibilityLabel, isEnabled }`. */
export function createStepperBlock(id, {
  value, label, decrement, increment,
}) {
  return {
    id,
    type: 'stepper',
    value: String(value),
    label,
    controls: [createStepControl('minus', decrement), createStepControl('plus', increment)],
  };
}

export function createBackControl(action, t) {
  return createControl(action, { label: t('back'), icon: 'back', variant: 'link' });
}

/** Returns a list layout without the falsy items of blocks. */
export function createListView(blocks, backControl = null) {
  return {
    layout: 'list', ring: null, blocks: blocks.filter(Boolean), visibleBlockId: null, backControl,
  };
}
