import { createZoneSearch, type ZoneType } from '@city/domain';
import { useMemo, useState } from 'react';
import { useZonesQuery } from './queries.ts';

export function useZoneFilter() {
  const query = useZonesQuery();
  const [text, setText] = useState('');
  const [type, setType] = useState<ZoneType | 'all'>('all');

  const ofType = useMemo(
    () => (query.data ?? []).filter((zone) => type === 'all' || zone.type === type),
    [query.data, type],
  );
  const search = useMemo(() => createZoneSearch(ofType), [ofType]);
  const zones = useMemo(() => search(text), [search, text]);
  const onlyMatch = zones.length === 1 ? zones[0] : undefined;
  return { query, zones, onlyMatch, ofType, text, setText, type, setType };
}

export type ZoneFilter = ReturnType<typeof useZoneFilter>;
