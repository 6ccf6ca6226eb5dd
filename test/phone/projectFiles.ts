import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { DOMParser, onWarningStopParsing, type Document, type Element } from '@xmldom/xmldom';
import plist from 'plist';

export function readText(path: string): string {
  return readFileSync(path, 'utf8');
}

/** Returns the sorted paths below `directory` that match `pattern`. */
export function findPaths(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .map((path) => join(directory, path))
    .filter((path) => pattern.test(path))
    .sort();
}

/** Returns the first group of each match. Throws without a match, so no test passes vacuously. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  const captures = Array.from(text.matchAll(pattern), ([, capture]) => capture);
  if (captures.length === 0) throw new Error(`No match for ${pattern}`);
  return captures;
}

/** Throws unless the file is well-formed. */
export function readXml(path: string): Document {
  const parser = new DOMParser({ onError: onWarningStopParsing });
  return parser.parseFromString(readText(path), 'text/xml');
}

/** Returns the attributes of each `tagName` element below `parent`. */
export function listElements(
  parent: Document | Element,
  tagName: string,
): Record<string, string>[] {
  return Array.from(parent.getElementsByTagName(tagName), (element) =>
    Object.fromEntries(Array.from(element.attributes, ({ name, value }) => [name, value])),
  );
}

export function readPlist(path: string) {
  return plist.parse(readText(path));
}
