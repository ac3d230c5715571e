import { findNameProblem } from '../../src/utils/findNameProblem.js';

it.each([
  ['a blank name', '   ', 'length'],
  ['41 characters', 'a'.repeat(41), 'length'],
  ['40 characters', 'a'.repeat(40), null],
  ['another name in a different case', ' amira ', 'duplicate'],
])('judges %s', (description, name, expectedProblem) => {
  expect(findNameProblem(name, ['Me', 'Amira'])).toBe(expectedProblem);
});
