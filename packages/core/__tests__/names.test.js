import { describe, expect, it } from 'vitest';
import {
  cleanName, createDistinctName, getNameKey, validateName,
} from '@tinless/core';

describe('getNameKey', () => {
  it.each([
    ['case', 'Émile', 'éMILE'],
    ['the upper case of ß', 'Weiß', 'WEISS'],
    ['the encoding of an accent', 'Émile', 'E\u0301mile'],
    ['repeated spaces', 'Sam K', ' Sam   K '],
    ['a no-break space', 'Sam K', 'Sam\u00A0K'],
    ['a curly apostrophe', "O'Neil", 'O’Neil'],
    ['an acute accent used as an apostrophe', "O'Neil", 'O´Neil'],
    ['a zero-width space', 'Sam', 'Sa\u200Bm'],
    ['text direction marks', 'Sam', '\u202ASam\u202C'],
    ['full-width letters', 'Sam', 'Ｓａｍ'],
  ])('ignores %s', (_, name, variant) => {
    expect(getNameKey(variant)).toBe(getNameKey(name));
  });

  it.each([['Émile', 'Emile'], ['Ann A', 'Anna']])('distinguishes %s from %s', (name, otherName) => {
    expect(getNameKey(name)).not.toBe(getNameKey(otherName));
  });
});

describe('cleanName', () => {
  it('removes formatting marks and repeated spaces', () => {
    expect(cleanName('\u200E Sam \n K\u200B')).toBe('Sam K');
  });

  it('keeps the joiner of an emoji sequence', () => {
    expect(cleanName('Asha 👩\u200D🏫')).toBe('Asha 👩\u200D🏫');
  });
});

describe('validateName', () => {
  it.each([
    ['an empty name', '', 'length'],
    ['a name of invisible characters', '\u200D\u3164 \u2800', 'length'],
    ['41 characters', 'a'.repeat(41), 'length'],
    ['40 characters between spaces', ` ${'a'.repeat(40)} `, null],
    ['a variant of another name', ' o’neil\u200B', 'duplicate'],
  ])('given %s, returns the error code', (_, name, expectedError) => {
    expect(validateName(name, ["O'Neil"])).toBe(expectedError);
  });
});

describe('createDistinctName', () => {
  it('appends the first unused number', () => {
    expect(createDistinctName('Sam', ['sam', 'Sam 2'])).toBe('Sam 3');
  });

  it('shortens a name of the maximum length at a character boundary', () => {
    const name = `a${'🎾'.repeat(19)}a`;

    expect(createDistinctName(name, [name])).toBe(`a${'🎾'.repeat(18)} 2`);
  });
});
