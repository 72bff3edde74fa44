import { createZoneSearch, type ZoneType } from '@city/domain';
import { useMemo, useState } from 'react';
import { useLocationsAhead } from '../locations/index.ts';
import { useZonesQuery } from './queries.ts';

export function useZoneFilter() {
  const query = useZonesQuery();
  const { data: landmarks } = useLocationsAhead();
  const [text, setText] = useState('');
  const [type, setType] = useState<ZoneType | 'all'>('all');

  const onlyType = type === 'all' ? undefined : type;
  const search = useMemo(
    () => createZoneSearch(query.data ?? [], landmarks),
    [query.data, landmarks],
  );
  const ofType = useMemo(() => search('', onlyType), [search, onlyType]);
  const zones = useMemo(() => search(text, onlyType), [search, text, onlyType]);
  const onlyMatch = zones.length === 1 ? zones[0] : undefined;
  return { query, zones, onlyMatch, ofType, text, setText, type, setType };
}

export type ZoneFilter = ReturnType<typeof useZoneFilter>;
