import type { Localised } from '@city/domain';
import { FileError, numbered, toHeading, type Contents, type Row } from './contents.ts';

interface Feature {
  id?: unknown;
  properties?: object | null;
  geometry?: unknown;
  /** Only in Esri's own JSON. */
  attributes?: unknown;
}

interface Collection {
  type?: unknown;
  features?: unknown;
  /** ArcGIS puts it in either place. */
  exceededTransferLimit?: unknown;
  properties?: { exceededTransferLimit?: unknown } | null;
  /** From WFS and OGC API servers. */
  numberMatched?: unknown;
  totalFeatures?: unknown;
}

const FEATURE = { en: 'Feature', ar: 'العنصر' };

/** Exporters number their features anew each time, so no field takes this unless it is chosen. */
const OWN_ID_HEADING = 'feature id';

const CUT_SHORT = {
  en: 'The file says that it is cut short: its server had more entries than it would send at once. Export the rest, and import them too.',
  ar: 'يذكر الملف أنه ناقص: لدى الخادم عناصر أكثر مما يرسله دفعة واحدة. صدّر البقية واستوردها أيضًا.',
};

const ESRI_JSON = {
  en: 'The file is in ArcGIS’s own JSON. Export it as GeoJSON, with f=geojson.',
  ar: 'الملف بصيغة JSON الخاصة ببرنامج ArcGIS. صدّره بصيغة GeoJSON.',
};

export function featureRow(feature: Feature | null, label: Localised): Row {
  const { id, properties, geometry } = feature ?? {};
  const cells = new Map<string, unknown>(
    Object.entries(properties ?? {}).map(([name, value]) => [toHeading(name), value]),
  );
  if (id !== undefined) cells.set(OWN_ID_HEADING, id);
  return { label, cells, geometry };
}

/** A collection, a plain list of features, or one feature. */
export function readGeoJson(json: unknown): Contents {
  const whole = (Array.isArray(json) ? { features: json } : json) as Collection;
  const listed = whole.type === 'Feature' ? [whole] : whole.features;
  const features = (Array.isArray(listed) ? listed : []) as (Feature | null)[];
  if (features[0]?.attributes) throw new FileError(ESRI_JSON);

  const isCutShort =
    (whole.exceededTransferLimit ?? whole.properties?.exceededTransferLimit) === true ||
    Number(whole.numberMatched ?? whole.totalFeatures) > features.length;
  return {
    rows: features.map((feature, index) => featureRow(feature, numbered(FEATURE, index))),
    remarks: isCutShort ? [CUT_SHORT] : [],
  };
}
