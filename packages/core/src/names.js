import { MAX_NAME_LENGTH } from './constants.js';

/** Soft hyphen, zero-width space, word joiner, byte order mark and text direction marks. */
const FORMATTING_MARK_PATTERN = /[\u00AD\u200B\u2060\uFEFF\p{Bidi_Control}]/gu;

/** Also matches joiners and variation selectors, which emoji and some scripts need for display. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

/** White space, control characters and the blank Braille pattern. */
const SPACE_PATTERN = /[\s\p{Cc}\u2800]+/gu;

const APOSTROPHE_PATTERN = /[‘’‛ʻʼ′`´]/g;

function collapseSpaces(text) {
  return text.replace(SPACE_PATTERN, ' ').trim();
}

/**
 * Returns one key for names that differ only in case, spacing, apostrophe style, invisible
 * characters or Unicode normalization. Returns '' when name has no visible character.
 */
export function getNameKey(name) {
  const visibleName = name.replace(INVISIBLE_PATTERN, '').replace(APOSTROPHE_PATTERN, "'");
  // The conversion to upper case equates "ß" with "ss", and "ı" with "i".
  return collapseSpaces(visibleName.normalize('NFKC')).toUpperCase().toLowerCase();
}

/** Returns a typed name as it is stored: without formatting marks or repeated spaces. */
export function cleanName(name) {
  return getNameKey(name) === '' ? '' : collapseSpaces(name.replace(FORMATTING_MARK_PATTERN, ''));
}

/** Returns 'length' for a blank or overlong name, 'duplicate' if otherNames has it, else null. */
export function validateName(name, otherNames) {
  const { length } = cleanName(name);
  if (length === 0 || length > MAX_NAME_LENGTH) return 'length';
  return otherNames.map(getNameKey).includes(getNameKey(name)) ? 'duplicate' : null;
}

/** Returns name, with a numeric suffix when otherNames has it. */
export function createDistinctName(name, otherNames) {
  let distinctName = name;
  for (let number = 2; validateName(distinctName, otherNames) === 'duplicate'; number += 1) {
    const suffix = ` ${number}`;
    // slice can split a surrogate pair.
    const prefix = name.slice(0, MAX_NAME_LENGTH - suffix.length).replace(/[\uD800-\uDBFF]$/, '');
    distinctName = prefix + suffix;
  }
  return distinctName;
}
