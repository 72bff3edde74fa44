import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { FileError, numbered, type Contents } from './contents.ts';
import { featureRow } from './geojson.ts';
import { atLine, malformed } from './text.ts';

const PLACEMARK = { en: 'Placemark', ar: 'العلامة' };

const PREFIX = /(?<=[<\s])(?!xml)[a-z][\w-]{0,30}(?=:[a-z])/gi;
const OWN_PREFIX = /xmlns:(\w+)=["']http:\/\/www\.opengis\.net\/kml\//;

const LINKED = {
  en: 'The file links to places that are kept elsewhere, and those are not read. Export it with its data, not as a network link.',
  ar: 'يشير الملف إلى أماكن محفوظة خارجه، وهذه لا تُقرأ. صدّره مع بياناته لا كرابط شبكة.',
};

/** Google Earth reads prefixes without their declarations, so exporters leave those out. */
const namespacesFor = (text: string) =>
  Object.fromEntries(text.matchAll(PREFIX).map(([prefix]) => [prefix, `urn:${prefix}`]));

/** Some tools write `<kml:Placemark>`, and the converter knows only `<Placemark>`. */
function withPlainTags(text: string): string {
  const [, prefix = 'kml'] = OWN_PREFIX.exec(text) ?? [];
  return text.replace(new RegExp(`(</?)${prefix}:`, 'g'), '$1');
}

function parseXml(text: string) {
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: namespacesFor(text) });
  try {
    return parser.parseFromString(withPlainTags(text.trim()), 'text/xml');
  } catch (error) {
    const { locator } = error as { locator?: { lineNumber?: number } };
    throw malformed('KML', atLine(locator?.lineNumber));
  }
}

/** A KMZ may hold several documents. */
export function readKml(documents: string[]): Contents {
  const { placemark = [], networklink } = Object.groupBy(
    documents.flatMap((text) => kml(parseXml(text)).features),
    ({ properties }) => String(properties?.['@geometry-type'] ?? 'placemark'),
  );
  const isLinkedOut = networklink !== undefined && documents.length === 1;
  if (isLinkedOut && placemark.length === 0) throw new FileError(LINKED);
  return {
    rows: placemark.map((feature, index) => featureRow(feature, numbered(PLACEMARK, index))),
    remarks: isLinkedOut ? [LINKED] : [],
  };
}
