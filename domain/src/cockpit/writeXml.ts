import XmlBuilder from 'fast-xml-builder';

/** The complement of XML 1.0's Char production; no escape can represent these. */
const INVALID_XML_CHARACTERS = /[^\t\n\r\u0020-\uFFFD]/g;

/** Keys that start with "@_" are attributes, and undefined values are omitted. */
export function writeXml(document: Record<string, unknown>): string {
  return new XmlBuilder({ ignoreAttributes: false, format: true })
    .build({
      '?xml': { '@_version': '1.0', '@_encoding': 'UTF-8' },
      ...document,
    })
    .replace(INVALID_XML_CHARACTERS, '');
}

/** At most 8 decimals, and never the exponent notation that xsd:decimal forbids. */
export function formatXmlDecimal(value: number): string {
  return value.toFixed(8).replace(/\.?0+$/, '');
}
