import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import babel from '@babel/core';

const SQL_KEYWORD_PATTERN = /\b(SELECT|INSERT|UPDATE|DELETE|CREATE|ALTER|DROP|PRAGMA|VACUUM|WITH|FROM|JOIN|WHERE|AND|OR|AS|BY|LIMIT)\b/;

/**
 * Returns `{ location, fragments }` for each string or template in source that has an SQL keyword.
 * fragments are its constant parts.
 */
export function extractSqlLiterals(source, filePath) {
  const literals = [];
  function addLiteral(node, fragments) {
    if (!fragments.some((fragment) => SQL_KEYWORD_PATTERN.test(fragment))) return;
    literals.push({ location: `${filePath}:${node.loc.start.line}`, fragments });
  }
  babel.traverse(babel.parseSync(source, { configFile: false, parserOpts: { plugins: ['jsx'] } }), {
    StringLiteral: ({ node }) => addLiteral(node, [node.value]),
    TemplateLiteral: ({ node }) => addLiteral(node, node.quasis.map(({ value }) => value.cooked)),
  });
  return literals;
}

export function listSqlLiterals(sourceDirectory) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => path.relative('.', path.join(sourceDirectory, fileName)))
    .flatMap((filePath) => extractSqlLiterals(readFileSync(filePath, 'utf8'), filePath));
}

/** Returns the literals whose fragments are not all part of one of statements. */
export function findUncoveredLiterals(literals, statements) {
  return literals.filter(({ fragments }) => !statements.some(
    (sql) => fragments.every((fragment) => sql.includes(fragment)),
  ));
}
