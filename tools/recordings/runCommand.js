import { parseArgs } from 'node:util';

const USAGE_EXIT_CODE = 2;
const OPTIONS = { json: { type: 'boolean' }, help: { type: 'boolean', short: 'h' } };

/** Parses `[--json] PATH...` and calls run(path, { isJson }) for each path, even if one fails. */
export function runCommand({ usage, maxPathCount = Infinity, run }) {
  let parsed;
  try {
    parsed = parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch (error) {
    console.error(error.message);
  }
  const paths = parsed?.positionals ?? [];
  if (parsed?.values.help) {
    console.log(usage);
  } else if (paths.length === 0 || paths.length > maxPathCount) {
    console.error(usage);
    process.exitCode = USAGE_EXIT_CODE;
  } else {
    for (const path of paths) {
      try {
        run(path, { isJson: parsed.values.json === true });
      } catch (error) {
        console.error(`error: ${error.message}`);
        process.exitCode = 1;
      }
    }
  }
}
