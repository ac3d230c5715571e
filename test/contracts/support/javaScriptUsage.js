import { parseSync, traverse } from '@babel/core';
import { readSourceFiles } from '../../../tools/checks/sourceFiles.js';

const MODULE_NAME_PATTERN = /^Tinless[A-Z]/;

/** Finds only calls on a module's own identifier, and event names that are string literals. */
function addFileUsage(usage, { filePath, text }) {
  const syntaxTree = parseSync(text, { configFile: false, parserOpts: { plugins: ['jsx'] } });
  traverse(syntaxTree, {
    CallExpression({ node: { callee, arguments: callArguments } }) {
      const moduleName = callee.object?.name ?? '';
      const methodName = callee.property?.name;
      if (MODULE_NAME_PATTERN.test(moduleName)) {
        usage.methodSignatures.add(`${moduleName}.${methodName}/${callArguments.length}`);
      } else if (methodName === 'addListener') {
        const [{ type, value }] = callArguments;
        if (type !== 'StringLiteral') {
          throw new Error(`${filePath}: an event name must be a string literal, received ${type}`);
        }
        usage.eventNames.add(value);
      }
    },
  });
}

/**
 * Returns what the adapters of the app 'phone' or 'watch' use: methodSignatures, each written
 * "Module.method/argumentCount", and eventNames.
 */
export function readJavaScriptUsage(appName) {
  const usage = { methodSignatures: new Set(), eventNames: new Set() };
  readSourceFiles(`apps/${appName}/src/native`, '.js').forEach((file) => addFileUsage(usage, file));
  return {
    methodSignatures: [...usage.methodSignatures].sort(),
    eventNames: [...usage.eventNames].sort(),
  };
}
