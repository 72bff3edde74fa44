import type { Localised } from '../basics/language.ts';
import { searchKey } from '../basics/typed-input.ts';

export const ZONE_TYPES = ['street', 'offStreet'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const isZoneCode = (code: string) => /^[A-Z\d]{1,12}$/.test(code);

/** What an edit of a zone is checked against. Its outline is large, and decides no price. */
export function withoutOutline<Zone extends { polygon: unknown }>(zone: Zone) {
  const { polygon: _polygon, ...rest } = zone;
  return rest;
}

/** Typed around a code or a name, and part of neither. */
const FILLER = new Set(
  ['zone', 'parking', 'in', 'منطقة', 'المنطقة', 'موقف', 'مواقف', 'في'].map(searchKey),
);

/** Prepares a search by code and by either name. Codes rank first, an exact one above all. */
export function createZoneSearch<Zone extends { id: string; name: Localised; type: ZoneType }>(
  zones: Zone[],
) {
  let entries: { zone: Zone; key: string }[] | undefined;

  /** The type narrows a search, but hides neither a zone whose code was typed nor the only matches. */
  return (typed: string, type?: ZoneType): Zone[] => {
    const isOfType = (zone: Zone) => zone.type === (type ?? zone.type);
    const words = typed
      .split(/[\s,،:#()·]+/)
      .map(searchKey)
      .filter((word) => word && !FILLER.has(word));
    if (words.length === 0) return zones.filter(isOfType);

    entries ??= zones.map((zone) => ({
      zone,
      key: searchKey([zone.id, zone.name.en, zone.name.ar].join('|')),
    }));
    const code = words.join('');
    const isNamed = ({ id }: Zone) =>
      [code, ...words].some((word) => word === id || word === id.replace(/^\D+/, ''));
    const rank = ({ id }: Zone) =>
      Number(![code, ...words].includes(id)) + Number(!id.startsWith(code));
    // As one phrase first, or the "A" of "318 A" would match nearly any name.
    const asPhrase = entries.filter(({ key }) => key.includes(code));
    const matches = (
      asPhrase.length > 0
        ? asPhrase
        : entries.filter(({ key }) => words.every((word) => key.includes(word)))
    )
      .map(({ zone }) => zone)
      .sort((a, b) => rank(a) - rank(b));
    return matches.some(isOfType)
      ? matches.filter((zone) => isOfType(zone) || isNamed(zone))
      : matches;
  };
}
