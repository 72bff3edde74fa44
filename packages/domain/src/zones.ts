import type { Localised } from './language.ts';
import { searchKey } from './typed-input.ts';

export const ZONE_TYPES = ['street', 'offStreet'] as const;
export type ZoneType = (typeof ZONE_TYPES)[number];

export const isZoneCode = (code: string) => /^[A-Z\d]{1,12}$/.test(code);

/** Prepares a search by code or by either name. Codes rank first, an exact one above all. */
export function createZoneSearch<Zone extends { id: string; name: Localised }>(zones: Zone[]) {
  let entries: { zone: Zone; key: string }[] | undefined;

  return (typed: string): Zone[] => {
    const wanted = searchKey(typed);
    if (!wanted) return zones;
    entries ??= zones.map((zone) => ({
      zone,
      key: searchKey([zone.id, zone.name.en, zone.name.ar].join('|')),
    }));
    const rank = ({ id }: Zone) => Number(id !== wanted) + Number(!id.startsWith(wanted));
    return entries
      .filter(({ key }) => key.includes(wanted))
      .map(({ zone }) => zone)
      .sort((a, b) => rank(a) - rank(b));
  };
}
