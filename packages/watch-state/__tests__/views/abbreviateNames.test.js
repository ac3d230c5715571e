import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { abbreviateNames } from '../../src/views/abbreviateNames.js';

const MAX_LENGTH = 7;

const listAbbreviations = (names) => [...abbreviateNames(names, MAX_LENGTH).values()];

describe('abbreviateNames', () => {
  it.each([
    [['Amira Khan', 'Ben Ode'], ['Amira', 'Ben Ode']],
    [['Sam J', 'Sam K'], ['Sam J', 'Sam K']],
    [['Sam', 'Sam Jones', 'Sam Khan'], ['Sam', 'Sam J', 'Sam K']],
    [['Christopher Smith', 'Christopher Jones'], ['Chri… S', 'Chri… J']],
    [['Alexandra', 'Alexander'], ['Ale…dra', 'Ale…der']],
    [['Alex Featherstone', 'Alex Featherington'], ['Ale…one', 'Ale…ton']],
    [['🎾🎾🎾🎾🎾🎾🎾🎾'], ['🎾🎾🎾🎾🎾🎾…']],
  ])('abbreviates %j as %j', (names, expectedTexts) => {
    expect(listAbbreviations(names)).toEqual(expectedTexts);
  });

  const anyWord = fc.string({ unit: fc.constantFrom('a', 'b'), minLength: 1, maxLength: 9 });
  const anyName = fc.array(anyWord, { minLength: 1, maxLength: 3 }).map((words) => words.join(' '));
  const anySimilarNames = fc.uniqueArray(anyName, { maxLength: 61, size: 'max' });

  it('returns different texts for different names', () => {
    fc.assert(fc.property(anySimilarNames, (names) => {
      expect(new Set(listAbbreviations(names)).size).toBe(names.length);
    }), { seed: 1 });
  });

  it('returns no text over maxLength', () => {
    fc.assert(fc.property(anySimilarNames, (names) => {
      expect(listAbbreviations(names).filter((text) => text.length > MAX_LENGTH)).toEqual([]);
    }), { seed: 1 });
  });
});
