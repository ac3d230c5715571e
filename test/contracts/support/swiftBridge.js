import { IOS_DIRECTORY } from '../../../tools/checks/apple/sources.js';
import { listMatches, readSourceFile } from '../../../tools/checks/sourceFiles.js';
import { readSwiftTarget } from './swiftSources.js';

/** Every method ends with a promise's resolve and reject blocks. */
const PROMISE_PARAMETER_COUNT = 2;

/** Returns "Module.selector" for each method that BridgeModules.m exports. */
function listExportedSelectors(exportText) {
  return [...exportText.matchAll(/RCT_EXTERN_MODULE\((\w+),([^]*?)@end/g)].flatMap(([, moduleName, body]) => (
    body.split('RCT_EXTERN_METHOD').slice(1)
      .map((method) => `${moduleName}.${listMatches(method, /(\w+:)\(/g).join('')}`)
  ));
}

function listImplementedSelectors({ moduleName, body }) {
  return [...body.matchAll(/@objc func (\w+)\(\s*_ \w+:([^)]*)\)/g)].map(([, name, parameters]) => (
    `${moduleName}.${name}:${listMatches(parameters, /(\w+:)/g).join('')}`
  ));
}

function toSignature(selector) {
  const labels = selector.split(':').filter(Boolean);
  return `${labels[0]}/${labels.length - PROMISE_PARAMETER_COUNT}`;
}

/** Returns the methods, selectors and events of the iPhone app's native modules. */
export function readSwiftBridge() {
  const { text, readBody } = readSwiftTarget('Tinless');
  const exportText = readSourceFile(`${IOS_DIRECTORY}/Tinless/BridgeModules.m`);
  const modules = [...text.matchAll(/@objc\((\w+)\)\nfinal (class \w+)/g)]
    .map(([, moduleName, declaration]) => ({ moduleName, body: readBody(declaration) }))
    .filter(({ moduleName }) => exportText.includes(`RCT_EXTERN_MODULE(${moduleName},`));
  const exportedSelectors = listExportedSelectors(exportText).sort();
  const constantsSignatures = modules
    .filter(({ body }) => body.includes('@objc func constantsToExport()'))
    .map(({ moduleName }) => `${moduleName}.getConstants/0`);
  return {
    exportedSelectors,
    implementedSelectors: modules.flatMap(listImplementedSelectors).sort(),
    methodSignatures: [...exportedSelectors.map(toSignature), ...constantsSignatures].sort(),
    emittedEventNames: listMatches(text, /sendEvent\(withName: "(\w+)"/g).sort(),
    supportedEventNames: listMatches(text, /supportedEvents\(\).*\s+(\[.*\])/g)
      .flatMap((list) => JSON.parse(list)).sort(),
  };
}
