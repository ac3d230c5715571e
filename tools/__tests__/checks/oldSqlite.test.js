import { describe, expect, it } from 'vitest';
import { extractSqlLiterals, findUncoveredLiterals } from '../../checks/oldSqlite/sqlCoverage.js';

const SOURCE = `const label = 'Select a profile';
const filter = isFiltered ? 'AND kind = ?' : '';
database.executeSql(\`SELECT id FROM sessions WHERE id > ? \${filter} LIMIT 1\`);`;

function listUncoveredLocations(statements) {
  return findUncoveredLiterals(extractSqlLiterals(SOURCE, 'query.js'), statements)
    .map((literal) => literal.location);
}

describe('findUncoveredLiterals', () => {
  it('names all the SQL of a query that never ran', () => {
    expect(listUncoveredLocations([])).toEqual(['query.js:2', 'query.js:3']);
  });

  it('names an optional clause that never ran', () => {
    expect(listUncoveredLocations(['SELECT id FROM sessions WHERE id > ?  LIMIT 1'])).toEqual(['query.js:2']);
  });

  it('names nothing once every clause has run', () => {
    expect(listUncoveredLocations(['SELECT id FROM sessions WHERE id > ? AND kind = ? LIMIT 1'])).toEqual([]);
  });
});
