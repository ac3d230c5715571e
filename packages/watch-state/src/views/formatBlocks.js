import { MATCH_FORMAT_OPTIONS } from '@tinless/core';
import { createControl, createLabelBlock } from './parts.js';

function selectVariant({ isSelected, isEnabled }) {
  if (isSelected) return 'primary';
  return isEnabled ? 'unselected' : 'disabled';
}

/**
 * Returns a label and segments for each option of format. A segment's action is
 * `actionName:option:value`, and it is disabled when isAllowed rejects the resulting format.
 */
export function createFormatBlocks({ format, actionName, isAllowed = () => true }, t) {
  return Object.entries(MATCH_FORMAT_OPTIONS).flatMap(([name, values]) => {
    const controls = values.map((value) => {
      const state = {
        isSelected: format[name] === value, isEnabled: isAllowed({ ...format, [name]: value }),
      };
      return createControl(`${actionName}:${name}:${value}`, {
        ...state,
        label: t(`format.option.${name}`, { value }),
        accessibilityLabel: t(`format.optionLabel.${name}`, { count: value }),
        variant: selectVariant(state),
      });
    });
    return [createLabelBlock(name, t(`format.${name}`)), { id: name, type: 'segments', controls }];
  });
}
