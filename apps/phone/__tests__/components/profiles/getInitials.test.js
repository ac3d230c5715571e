import { getInitials } from '../../../src/components/profiles/getInitials.js';

it.each([
  ['amira', 'A'],
  ['Sam J', 'SJ'],
  ['Mary Jo Smith', 'MJ'],
  ['E\u0301mile', 'E\u0301'],
  ['李 明', '李明'],
  ['🇪🇬 Nour', 'N'],
  ['👩🏽‍🦱', ''],
])('returns the initials of "%s" as "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});
