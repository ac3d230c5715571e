import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { listMatches } from '../sourceFiles.js';

const NAMESPACE = 'com.tinless.app';
const COMPONENT_PATTERN = /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g;
const ALIAS_TARGET_PATTERN = /android:targetActivity="([^"]+)"/g;
const TOP_LEVEL_DECLARATION_PATTERN = /^(?:\w+ )*(?:class|object|fun) (?:[\w<>]+\.)?(\w+)/gm;

function listDeclaredNames({ text }) {
  const [packageName] = listMatches(text, /^package (.+)$/gm);
  const [objectName] = listMatches(text, /^object (\w+)/gm);
  const constantNames = objectName ? listMatches(text, /const val (\w+)/g) : [];
  return [
    ...listMatches(text, TOP_LEVEL_DECLARATION_PATTERN),
    ...constantNames.map((name) => `${objectName}.${name}`),
  ].map((name) => `${packageName}.${name}`);
}

function listReferencedNames({ text }) {
  return [
    ...listMatches(text, COMPONENT_PATTERN),
    ...listMatches(text, ALIAS_TARGET_PATTERN),
    ...listMatches(text, /^import (com\.tinless\..+)$/gm),
  ].map((name) => (name.startsWith('.') ? NAMESPACE + name : name));
}

/** Resources are written "type/name". */
function listDeclaredResources({ filePath, text }) {
  const [type] = path.basename(path.dirname(filePath)).split('-');
  if (type !== 'values') return [`${type}/${path.basename(filePath, '.xml')}`];
  return [...text.matchAll(/<(\w+) name="([\w.]+)"/g)].map(([, tag, name]) => `${tag}/${name}`);
}

function listReferencedResources({ text }) {
  return [
    ...listMatches(text, /["'>]@(\w+\/[\w.]+)/g),
    ...listMatches(text, /(?<![\w.])R\.(\w+\.\w+)/g).map((name) => name.replace('.', '/')),
  ];
}

function findUndeclared(files, listReferences, declaredNames) {
  return files.flatMap((file) => listReferences(file)
    .filter((name) => !declaredNames.includes(name))
    .map((name) => `${file.filePath}: ${name} is not declared`));
}

function findMalformedXml({ filePath, text }) {
  const result = XMLValidator.validate(text);
  return result === true ? [] : [`${filePath}:${result.err.line}: ${result.err.msg}`];
}

/** Returns a line for each malformed XML file and each missing class, resource or permission. */
export function findReferenceProblems({ kotlinFiles, xmlFiles, javaScriptFiles }) {
  const nativeFiles = [...kotlinFiles, ...xmlFiles];
  const declaredNames = [`${NAMESPACE}.R`, ...kotlinFiles.flatMap(listDeclaredNames)];
  const declaredResources = xmlFiles.flatMap(listDeclaredResources);
  const declaredPermissions = xmlFiles
    .flatMap(({ text }) => listMatches(text, /<uses-permission android:name="([^"]+)"/g));
  const listPermissions = ({ text }) => listMatches(text, /["'](android\.permission\.[\w.]+)/g);

  return [
    ...xmlFiles.flatMap(findMalformedXml),
    ...findUndeclared(nativeFiles, listReferencedNames, declaredNames),
    ...findUndeclared(nativeFiles, listReferencedResources, declaredResources),
    ...findUndeclared([...kotlinFiles, ...javaScriptFiles], listPermissions, declaredPermissions),
  ];
}
