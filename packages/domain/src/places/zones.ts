import type { Localised } from '../basics/language.ts';
import { holdsWords, searchKey, searchWords } from '../basics/typed-input.ts';
import { boundsAround, boundsOf, boundsOverlap, type Outline, type Point } from './geography.ts';
import { metresOutside } from './whereabouts.ts';

export const ZONE_TYPES = ['street', 'offStreet'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const isZoneCode = (code: string) => /^[A-Z\d]{1,12}$/.test(code);

export const zoneSignFileName = (code: string) => `Zone-sign-${code}.pdf`;

/** What an edit of a zone is checked against. Its outline is large, and decides no price. */
export function withoutOutline<Zone extends { polygon: unknown }>(zone: Zone) {
  const { polygon: _polygon, ...rest } = zone;
  return rest;
}

/** Typed around a code or a name, and part of neither. */
const FILLER = new Set(
  'zone parking in at near منطقة المنطقة موقف مواقف في عند قرب'.split(' ').map(searchKey),
);

/** A walk of five minutes or so, and a box that holds it. */
const WALK = { metres: 400, degrees: 0.005 };

/** Words that more places than this share name none of them. */
const MAX_LANDMARKS = 50;

interface SearchedZone {
  id: string;
  name: Localised;
  /** A list that 1.0.0 saved on the phone has none. */
  otherNames?: string[];
  type: ZoneType;
  polygon: Outline;
}

interface Landmark {
  name: Localised;
  point: Point;
}

/** `near` is the place that it was found by. */
export type FoundZone<Zone> = Zone & { near?: Localised };

/** Nearest first, and each once. */
function zonesNear<Zone extends SearchedZone>(zones: Zone[], landmarks: Landmark[]) {
  const found = new Map<string, FoundZone<Zone>>();
  const pairs = landmarks.flatMap(({ name, point }) => {
    const around = boundsAround(point, WALK.degrees);
    return zones
      .filter(({ polygon }) => boundsOverlap(boundsOf(polygon), around))
      .map((zone) => ({ zone, near: name, metres: metresOutside(zone.polygon, point) }));
  });
  for (const { zone, near, metres } of pairs.sort((a, b) => a.metres - b.metres)) {
    if (metres <= WALK.metres && !found.has(zone.id)) found.set(zone.id, { ...zone, near });
  }
  return [...found.values()];
}

/** The city's lists have both "Centre" and "Center". This also serves either one half typed. */
const foldSpelling = (key: string) => key.replace(/CENT(ER?|RE?)/g, 'CENT');

/** Gives a way to find the items whose names hold some words. */
function createMatcher<Item>(items: Item[], namesOf: (item: Item) => string[]) {
  let entries: { item: Item; key: string }[] | undefined;
  return (typed: string[]): Item[] => {
    const words = typed.map(foldSpelling);
    entries ??= items.map((item) => ({
      item,
      key: foldSpelling(searchKey(namesOf(item).join('|'))),
    }));
    // As one phrase first, or the "A" of "318 A" would match nearly any name.
    const phrase = words.join('');
    const asPhrase = entries.filter(({ key }) => key.includes(phrase));
    const matches =
      asPhrase.length > 0 ? asPhrase : entries.filter(({ key }) => holdsWords(key, words));
    return matches.map(({ item }) => item);
  };
}

/**
 * Prepares a search by code and by any name. Codes rank first, an exact one above all. Words that
 * name no zone but a landmark find the zones around that.
 */
export function createZoneSearch<Zone extends SearchedZone>(
  zones: Zone[],
  landmarks: Landmark[] = [],
) {
  const matchZones = createMatcher(zones, ({ id, name, otherNames = [] }) => [
    id,
    name.en,
    name.ar,
    ...otherNames,
  ]);
  const matchLandmarks = createMatcher(landmarks, ({ name }) => [name.en, name.ar]);
  const matchNearby = (words: string[]) => {
    const named = matchLandmarks(words);
    return named.length > MAX_LANDMARKS ? [] : zonesNear(zones, named);
  };

  /** The type narrows a search, but hides neither a zone whose code was typed nor the only matches. */
  return (typed: string, type?: ZoneType): FoundZone<Zone>[] => {
    const isOfType = (zone: Zone) => zone.type === (type ?? zone.type);
    const words = searchWords(typed).filter((word) => !FILLER.has(word));
    if (words.length === 0) return zones.filter(isOfType);

    const code = words.join('');
    const isNamed = ({ id }: Zone) =>
      [code, ...words].some((word) => word === id || word === id.replace(/^\D+/, ''));
    const rank = ({ id }: Zone) =>
      Number(![code, ...words].includes(id)) + Number(!id.startsWith(code));
    const named = matchZones(words).sort((a, b) => rank(a) - rank(b));
    const matches = named.length > 0 ? named : matchNearby(words);
    return matches.some(isOfType)
      ? matches.filter((zone) => isOfType(zone) || isNamed(zone))
      : matches;
  };
}
