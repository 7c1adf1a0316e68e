import { XMLParser } from 'fast-xml-parser';

import { ImportError } from '../services/importError';

/** Attributes are keyed by `@_` and their name, and text by `#text`. */
export type XmlElement = Record<string, unknown>;

/** The parser gives one child as a value, several as an array, and a text-only child as a string. */
export function listChildren(parent: XmlElement, tagName: string): XmlElement[] {
  return [parent[tagName] ?? []]
    .flat()
    .map((child) => (typeof child === 'string' ? { '#text': child } : (child as XmlElement)));
}

export function getText(element: XmlElement | undefined, key = '#text'): string {
  const value = element?.[key];
  return typeof value === 'string' ? value : '';
}

export function getChildText(parent: XmlElement, tagName: string): string {
  return getText(listChildren(parent, tagName)[0]);
}

/**
 * Returns the root element. The content of each of `pointTagNames` is left as unparsed text,
 * which is several times faster than building an object for every child of every point.
 */
export function parseXmlDocument(
  text: string,
  rootTagName: string,
  pointTagNames: string[],
): XmlElement {
  if (text.includes('<!ENTITY')) throw new ImportError('custom_entities');
  // The parser accepts many truncated documents without an error.
  if (!new RegExp(`</(?:[\\w.-]+:)?${rootTagName}\\s*>`).test(text))
    throw new ImportError('damaged');
  const document: XmlElement = new XMLParser({
    ignoreAttributes: false,
    removeNSPrefix: true,
    parseTagValue: false,
    htmlEntities: true,
    jPath: false,
    stopNodes: pointTagNames.map((tagName) => `*.${tagName}`),
  }).parse(text);
  const [root, ...otherRoots] = listChildren(document, rootTagName);
  if (!root || otherRoots.length > 0) throw new ImportError('damaged');
  return root;
}

/** Returns a function that reads the text of the first `tagName` in a point's unparsed content. */
export function createFieldReader(tagName: string): (content: string) => string {
  const pattern = new RegExp(`<(?:[\\w.-]+:)?${tagName}\\s*>\\s*(?:<!\\[CDATA\\[)?([^<\\]]*)`);
  return (content) => pattern.exec(content)?.[1]?.trim() ?? '';
}

/** Returns NaN for blank text. Writers in some locales use a decimal comma. */
export function parseDecimal(text: string): number {
  return text === '' ? NaN : Number(text.replace(',', '.'));
}

export function parseCoordinate(text: string): number {
  const degrees = parseDecimal(text);
  if (Number.isNaN(degrees) && /\d/.test(text)) throw new ImportError('invalid_coordinate');
  return degrees;
}

/** Returns NaN unless `text` is an ISO 8601 date and time. Without an offset, it is UTC. */
export function parseTimestampMs(text: string): number {
  const match = /^(\d{4}-\d\d-\d\d)[T ]([\d:.]+)(?:Z|([+-]\d\d):?(\d\d)?)?$/.exec(text);
  if (!match) return NaN;
  return Date.parse(`${match[1]}T${match[2]}${match[3] ?? '+00'}:${match[4] ?? '00'}`);
}
