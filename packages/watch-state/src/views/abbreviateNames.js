const ELLIPSIS = '…';

function truncateText(text, maxLength) {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters.slice(0, maxLength - 1).join('').trimEnd()}${ELLIPSIS}`;
}

/**
 * Returns the abbreviations of name, most readable first: its first word, that word with the last
 * word's initial, and then its start with an excerpt, which moves from the end towards the start.
 */
function listAbbreviations(name, maxLength) {
  const characters = [...name];
  const words = name.split(/\s+/);
  const excerptLength = Math.floor(maxLength / 2);
  const firstWord = truncateText(words[0], maxLength);
  const withInitial = `${truncateText(words[0], maxLength - 2)} ${[...words.at(-1)][0]}`;
  const withExcerpts = characters.slice(excerptLength).map((_, offset) => {
    const excerpt = characters.slice(-offset - excerptLength).slice(0, excerptLength).join('');
    return `${truncateText(name, maxLength - excerptLength)}${excerpt.trim()}`;
  });
  return [firstWord, words.length > 1 ? withInitial : firstWord, ...withExcerpts];
}

/**
 * Returns a Map from each of names to a different text of at most maxLength characters. A name
 * that fits is kept. Any other gets its first abbreviation that no other name has in the same form,
 * or else its position in names as a suffix.
 */
export function abbreviateNames(names, maxLength) {
  const distinctNames = [...new Set(names)];
  const abbreviationLists = distinctNames.map((name) => listAbbreviations(name, maxLength));
  const usedTexts = new Set(distinctNames);
  const isAvailable = (text, formIndex) => !usedTexts.has(text)
    && abbreviationLists.filter((texts) => texts[formIndex] === text).length === 1;

  return new Map(distinctNames.map((name, index) => {
    if ([...name].length <= maxLength) return [name, name];
    const suffix = ` ${index + 1}`;
    const text = abbreviationLists[index].find(isAvailable)
      ?? `${truncateText(name, maxLength - suffix.length)}${suffix}`;
    usedTexts.add(text);
    return [name, text];
  }));
}
