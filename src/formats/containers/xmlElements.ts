import { XMLParser } from 'fast-xml-parser';
import { BYTES_PER_MB, checkPartSize } from '../fileLimits';

/** A parsed tree takes many times the memory of its text. 10,000 RDML reactions take 2 MB. */
const MAX_XML_LENGTH = 4 * BYTES_PER_MB;

/** Child elements are arrays under their local name; attributes have the prefix `@`. */
export type XmlElement = { readonly [name: string]: XmlElement[] | string | undefined };

/** Returns the document node, whose only child element is the root. */
export function parseXml(xml: string): XmlElement {
  checkPartSize(xml.length, MAX_XML_LENGTH);
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '@',
    removeNSPrefix: true,
    parseTagValue: false,
    alwaysCreateTextNode: true,
    // Also enables numeric character references.
    htmlEntities: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  });
  return parser.parse(xml) as XmlElement;
}

/** Returns the descendants of `parent` that the element names in `path` lead to. */
export function listElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const name of path) {
    elements = elements.flatMap((element) => {
      const children = element[name];
      return Array.isArray(children) ? children : [];
    });
  }
  return elements;
}

/** Returns the text of the first element at `path`, or an empty string. */
export function getElementText(parent: XmlElement | undefined, ...path: string[]): string {
  const text = listElements(parent, ...path)[0]?.['#text'];
  return typeof text === 'string' ? text : '';
}

export function getAttribute(element: XmlElement | undefined, name: string): string {
  const value = element?.[`@${name}`];
  return typeof value === 'string' ? value : '';
}
