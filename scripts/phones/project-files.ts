import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { ROOT } from '../shell.js';

/** Paths in these checks start at apps/mobile. */
export const at = (...parts: string[]): string => path.resolve(ROOT, 'apps/mobile', ...parts);

export const read = (...parts: string[]): string => readFileSync(at(...parts), 'utf8');

export const filesIn = (folder: string, pattern: RegExp): string[] =>
  readdirSync(at(folder), { recursive: true, encoding: 'utf8' })
    .map((file) => path.join(folder, file).replaceAll('\\', '/'))
    .filter((file) => pattern.test(file));

/** The first group of each match. */
export const captures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map((match) => match[1]!);

export interface Element {
  [attributeOrChild: string]: string & Element[];
}

/** Children come as lists, and attributes without their namespace. Throws if it is not well formed. */
export function readXml(file: string): Element {
  const verdict = XMLValidator.validate(read(file));
  if (verdict !== true) throw new Error(`${file}:${verdict.err.line}: ${verdict.err.msg}`);
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _leaf, isAttribute) => !isAttribute,
  }).parse(read(file));
}

export const VERSION: string = JSON.parse(read('../../package.json')).version;
export const COMPONENT: string = JSON.parse(read('app.json')).name;
export const SCHEME = captures(read('src/navigation/routes.ts'), /prefixes: \['(\w+):/g)[0]!;
export const APP_ID = 'app.focustimerhabit';
export const NAMES = { en: 'Focus Timer Habit', zh: '专注习惯' };
