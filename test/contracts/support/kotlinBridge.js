import { readAndroidSources } from '../../../tools/checks/android/sources.js';
import { listMatches } from '../../../tools/checks/sourceFiles.js';

const REACT_METHOD_PATTERN = /@ReactMethod(?:\(.*\))?\s+fun (\w+)\(([^)]*)\)/g;
const MODULE_PATTERN = /class (\w+)\(.*\) : BridgeModule[\s\S]*const val NAME = "(\w+)"/;

/** NativeEventEmitter calls these, not the adapters. */
const EMITTER_METHOD_NAMES = ['addListener', 'removeListeners'];

function listMethodSignatures(text, registeredClassNames) {
  const [, className, moduleName] = MODULE_PATTERN.exec(text) ?? [];
  if (!registeredClassNames.includes(className)) return [];
  const signatures = [...text.matchAll(REACT_METHOD_PATTERN)]
    .filter(([, methodName]) => !EMITTER_METHOD_NAMES.includes(methodName))
    .map(([, methodName, parameters]) => {
      const argumentTypes = listMatches(parameters, /: (\w+)/g).filter((type) => type !== 'Promise');
      return `${moduleName}.${methodName}/${argumentTypes.length}`;
    });
  if (text.includes('override fun getConstants()')) signatures.push(`${moduleName}.getConstants/0`);
  return signatures;
}

/** Returns the part of text before its first unmatched closing parenthesis. */
function takeArgumentList(text) {
  let depth = 0;
  for (const { 0: parenthesis, index } of text.matchAll(/[()]/g)) {
    depth += parenthesis === '(' ? 1 : -1;
    if (depth < 0) return text.slice(0, index);
  }
  return text;
}

/** Returns the sorted keys of each mapOf call, which is how Kotlin builds every message. */
function listMessageShapes(text) {
  return text.split('mapOf(').slice(1)
    .map((remainder) => listMatches(takeArgumentList(remainder), /"(\w+)" to /g).sort());
}

/** Returns the bridge's methods, events and message keys in the Kotlin of appName. */
export function readKotlinBridge(appName) {
  const texts = readAndroidSources(appName).kotlinFiles.map((file) => file.text);
  const allText = texts.join('\n');
  const classNames = listMatches(allText, /(\w+)\.NAME to ::\1\b/g);
  return {
    methodSignatures: texts.flatMap((text) => listMethodSignatures(text, classNames)).sort(),
    eventNames: [...new Set(listMatches(allText, /emitEvent\("(\w+)"/g))].sort(),
    messageShapes: listMessageShapes(allText),
    argumentKeys: listMatches(allText, /\.(?:get[A-Z]\w+|requireString|isNull)\("(\w+)"\)/g),
    componentNames: listMatches(allText, /getMainComponentName\(\): String = "(\w+)"/g).sort(),
    taskNames: listMatches(allText, /taskKey = "(\w+)"/g),
  };
}
