import {XMLParser, type X2jOptions} from 'fast-xml-parser';
import {GroundFileError} from '../GroundFileError';
import type {ElementCounter} from './ElementCounter';

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** fast-xml-parser's ordered node: `{tagName: children, ':@': attributes}`. */
export type XmlNode = Record<string, unknown>;

// The parser accepts truncated input, and its validator is a second pass that
// rejects harmless faults such as a bare `&`. This element is appended to the
// text, and follows the root only when every tag was closed.
const SENTINEL_TAG = 'end-of-input';

// These hold the bulk of a file, or unescaped HTML. They are kept as raw text.
const RAW_TAGS = [
  'coordinates',
  'trkseg',
  'trkpt',
  'rtept',
  'description',
  'desc',
  'extensions',
  'ExtendedData',
  'Style',
];

const PARSER_OPTIONS: X2jOptions = {
  preserveOrder: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  // Trimming would drop the spaces between text and a CDATA section.
  trimValues: false,
  // Also enables numeric character references.
  htmlEntities: true,
  jPath: false,
};

function parseNodes(text: string, options: X2jOptions): XmlNode[] {
  try {
    return new XMLParser({...PARSER_OPTIONS, ...options}).parse(text);
  } catch (error) {
    throw error instanceof GroundFileError
      ? error
      : new GroundFileError('damaged', `invalid XML: ${error}`);
  }
}

export function getTagName(node: XmlNode): string {
  return Object.keys(node).find(key => key !== ATTRIBUTES_KEY) ?? '';
}

function getChildNodes(node: XmlNode): XmlNode[] {
  const children = node[getTagName(node)];
  return Array.isArray(children) ? children : [];
}

export function getChildren(node: XmlNode, tagName: string): XmlNode[] {
  return getChildNodes(node).filter(child => tagName in child);
}

/** Returns the matches in document order, without looking inside a match. */
export function findDescendants(node: XmlNode, tagNames: string[]): XmlNode[] {
  return getChildNodes(node).flatMap(child =>
    tagNames.includes(getTagName(child))
      ? [child]
      : findDescendants(child, tagNames),
  );
}

export function getAttribute(node: XmlNode, name: string): string | undefined {
  return (node[ATTRIBUTES_KEY] as Record<string, string> | undefined)?.[name];
}

export function getText(node: XmlNode): string {
  return getChildren(node, TEXT_KEY)
    .map(child => child[TEXT_KEY])
    .join('');
}

export function getChildText(node: XmlNode, tagName: string): string | null {
  const [child] = getChildren(node, tagName);
  return child ? getText(child) : null;
}

/** Returns the root element, whose tag name is one of `rootTagNames`. */
export function parseXml(
  text: string,
  rootTagNames: string[],
  counter: ElementCounter,
): XmlNode {
  let isRootChecked = false;
  const elements = parseNodes(`${text}<${SENTINEL_TAG}/>`, {
    stopNodes: RAW_TAGS.map(tagName => `..${tagName}`),
    updateTag: tagName => {
      if (!isRootChecked && !rootTagNames.includes(tagName)) {
        throw new GroundFileError(
          'unknownFormat',
          `root element is not one of ${rootTagNames.join(', ')}`,
        );
      }
      isRootChecked = true;
      counter.countElement(tagName);
      return tagName;
    },
  }).filter(node => !(TEXT_KEY in node));

  if (elements.length !== 2 || getTagName(elements[1]) !== SENTINEL_TAG) {
    throw new GroundFileError('damaged', 'XML tags are not balanced');
  }
  return elements[0];
}
