const ELLIPSIS = '…';

/** The number of characters that follow the ellipsis in "Ale…dra". */
const EXCERPT_LENGTH = 3;

function truncateText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength - 1).join('').trimEnd()}${ELLIPSIS}`;
}

/** Returns the abbreviations of name that fit maxLength, most readable first. */
function listAbbreviations(name, maxLength) {
  const characters = [...name];
  const [firstWord, ...otherWords] = name.split(/\s+/);
  const withInitials = otherWords.map((word) => `${truncateText(firstWord, maxLength - 2)} ${[...word][0]}`);
  const withExcerpts = characters.slice(EXCERPT_LENGTH).map((_, offset) => {
    const excerpt = characters.slice(-offset - EXCERPT_LENGTH).slice(0, EXCERPT_LENGTH).join('');
    return `${truncateText(name, maxLength - EXCERPT_LENGTH)}${excerpt}`;
  });
  return [name, truncateText(firstWord, maxLength), ...withInitials, ...withExcerpts]
    .filter((abbreviation) => [...abbreviation].length <= maxLength);
}

/**
 * Returns a Map from each of names to a text of at most maxLength characters that abbreviates no
 * other of names. A name with no such abbreviation gets its position in names as a suffix.
 */
export function abbreviateNames(names, maxLength) {
  const distinctNames = [...new Set(names)];
  const candidateLists = distinctNames.map((name) => listAbbreviations(name, maxLength));
  const nameCountByText = new Map();
  for (const text of candidateLists.flatMap((candidates) => [...new Set(candidates)])) {
    nameCountByText.set(text, (nameCountByText.get(text) ?? 0) + 1);
  }
  return new Map(distinctNames.map((name, index) => {
    const suffix = ` ${index + 1}`;
    const abbreviation = candidateLists[index]
      .find((text) => text === name || nameCountByText.get(text) === 1);
    return [name, abbreviation ?? `${truncateText(name, maxLength - suffix.length)}${suffix}`];
  }));
}
