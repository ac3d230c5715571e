import { NativeModules } from 'react-native';
import { logError } from './logError.js';

const { TinlessFiles } = NativeModules;

/** text is null for an outbox file, which is large and only ever sent, and after a failed read. */
async function readLaunchFile(name) {
  if (name.startsWith('outbox-')) return { name, text: null };
  try {
    return { name, text: await TinlessFiles.readText(name) };
  } catch (error) {
    logError('files.read', error);
    return { name, text: null };
  }
}

export async function readLaunchFiles() {
  return Promise.all((await TinlessFiles.listNames()).map(readLaunchFile));
}

export const readFile = ({ name }) => TinlessFiles.readText(name);
export const writeFile = ({ name, text }) => TinlessFiles.writeText(name, text);
export const appendFile = ({ name, text }) => TinlessFiles.appendText(name, text);
export const deleteFile = ({ name }) => TinlessFiles.deleteFile(name);
