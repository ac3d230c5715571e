import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseSync, traverse } from '@babel/core';

const PARSER_OPTIONS = { configFile: false, babelrc: false, parserOpts: { plugins: ['jsx'] } };

/** Returns the text of a string or template literal, with `*` for each expression. */
function getLiteralText(node) {
  return node.value ?? node.quasis.map((quasi) => quasi.value.cooked).join('*');
}

function isKeyArgument(nodePath) {
  const isBranch = nodePath.parentPath.isConditionalExpression() && nodePath.key !== 'test';
  if (isBranch) return isKeyArgument(nodePath.parentPath);
  return nodePath.key === 0 && nodePath.parent.callee?.name === 't';
}

function findKeysInSource(source, namespaces) {
  const keys = [];
  traverse(parseSync(source, PARSER_OPTIONS), {
    'StringLiteral|TemplateLiteral': (nodePath) => {
      const text = getLiteralText(nodePath.node);
      if (namespaces.some((namespace) => text.startsWith(`${namespace}:`))) keys.push(text);
      else if (isKeyArgument(nodePath)) keys.push(`common:${text}`);
    },
  });
  return keys;
}

/**
 * Returns the translation keys in the files under sourceDirectory: each literal that starts with
 * one of namespaces or is passed to t(). A `*` stands for a part that is computed at run time.
 */
export function findTranslationKeys(sourceDirectory, namespaces) {
  return readdirSync(sourceDirectory, { recursive: true })
    .filter((fileName) => fileName.endsWith('.js'))
    .map((fileName) => readFileSync(path.join(sourceDirectory, fileName), 'utf8'))
    .flatMap((source) => findKeysInSource(source, namespaces));
}
