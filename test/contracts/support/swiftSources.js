import { DIRECTORIES_BY_TARGET, readSwiftFiles } from '../../../tools/checks/apple/sources.js';
import { listMatches } from '../../../tools/checks/sourceFiles.js';

/** Returns readers for the Swift of a target. Each reads one top-level declaration. */
export function readSwiftTarget(targetName) {
  const text = readSwiftFiles(DIRECTORIES_BY_TARGET[targetName]).map((file) => file.text).join('\n');

  /** declaration is, for example, 'struct WatchIcon'. */
  function readBody(declaration) {
    const match = new RegExp(`^(?:final )?${declaration}\\b.*\\{\\n([^]*?)^\\}`, 'm').exec(text);
    if (!match) throw new Error(`${targetName} has no ${declaration}`);
    return match[1];
  }

  return {
    text,
    readBody,
    listEnumCases: (name) => listMatches(readBody(`enum ${name}`), /^ {2}case ([\w, ]+)/gm)
      .flatMap((names) => names.split(', ')),
    listFields: (name) => listMatches(readBody(`struct ${name}`), /^ {2}let (\w+)/gm),
    listDecodedNames: (name) => listMatches(readBody(`enum ${name}`), /case "(\w+)":/g),
    listHandledCases: (declaration) => listMatches(readBody(declaration), /case \.(\w+)/g),
  };
}
