import { kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { FileError, numbered, type Contents } from './contents.ts';
import { featureRow } from './geojson.ts';
import { atLine, malformed } from './text.ts';

const PLACEMARK = { en: 'Placemark', ar: 'العلامة' };

/** Google Earth reads these without their declarations, so exporters leave those out. */
const USUAL_PREFIXES = {
  xsi: 'http://www.w3.org/2001/XMLSchema-instance',
  gx: 'http://www.google.com/kml/ext/2.2',
  atom: 'http://www.w3.org/2005/Atom',
  xal: 'urn:oasis:names:tc:ciq:xsdschema:xAL:2.0',
};

const LINKED = {
  en: 'The file links to places that are kept elsewhere, and those are not read. Export it with its data, not as a network link.',
  ar: 'يشير الملف إلى أماكن محفوظة خارجه، وهذه لا تُقرأ. صدّره مع بياناته لا كرابط شبكة.',
};

function parseXml(text: string) {
  const parser = new DOMParser({ onError: onErrorStopParsing, xmlns: USUAL_PREFIXES });
  try {
    return parser.parseFromString(text.trim(), 'text/xml');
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
