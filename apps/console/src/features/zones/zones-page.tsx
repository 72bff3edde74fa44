import { useFormat, useLocale, useTexts } from '@city/client';
import type { Zone } from '@city/contract';
import { createZoneSearch, localise } from '@city/domain';
import { Button, Flex, NavLink, Stack } from '@mantine/core';
import { MapIcon, SearchX } from 'lucide-react';
import { useMemo, useState } from 'react';
import { Loaded, MorePages, useFirstPages } from '../../api/index.ts';
import {
  AfterPaint,
  Empty,
  Notice,
  Page,
  Panel,
  SearchBox,
  useAddressState,
  ZoneSign,
  type Section,
} from '../../ui/index.ts';
import { ImportDialog } from '../imports/index.ts';
import { useLocationsQuery } from '../locations/index.ts';
import { prefetchZones, useZonesQuery } from './queries.ts';
import { texts } from './texts.ts';
import { ZonePanel } from './zone-panel.tsx';
import { ZonesMap } from './zones-map.tsx';

export const zonesSection: Section = {
  path: '/zones',
  roles: ['administrator'],
  group: 'city',
  name: localise((locale) => texts[locale].zones),
  icon: MapIcon,
  Page: ZonesPage,
  prefetch: prefetchZones,
};

function ZonesPage() {
  const t = useTexts(texts);
  const query = useZonesQuery();
  const [isImporting, setIsImporting] = useState(false);
  return (
    <Page
      title={t.zones}
      hint={t.hint}
      actions={<Button onClick={() => setIsImporting(true)}>{t.import}</Button>}
    >
      <Loaded query={query}>
        {(zones) =>
          zones.length === 0 ? (
            <Empty icon={MapIcon} title={t.none} />
          ) : (
            <ZoneBrowser zones={zones} />
          )
        }
      </Loaded>
      {isImporting && (
        <ImportDialog
          subject="zones"
          title={t.import}
          fileLabel={t.file}
          renderId={(id) => <ZoneSign code={id} />}
          onClose={() => setIsImporting(false)}
        />
      )}
    </Page>
  );
}

function ZoneBrowser({ zones }: { zones: Zone[] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const [{ zone: code, search = '' }, setAddress] = useAddressState<'zone' | 'search'>();
  const selected = zones.find(({ id }) => id === code);
  const { data: landmarks } = useLocationsQuery();
  const find = useMemo(() => createZoneSearch(zones, landmarks), [zones, landmarks]);
  const matches = useFirstPages(find(search));

  return (
    <Flex gap="md" flex={1} direction={{ base: 'column', xs: 'row' }}>
      <Stack w={{ xs: 340 }}>
        <SearchBox
          label={t.search}
          value={search}
          onChange={(text) => setAddress({ search: text })}
        />
        {selected && <ZonePanel key={selected.id} zone={selected} />}
        {code && !selected && <Notice tone="warning">{t.notListed(format.code(code))}</Notice>}
        <Panel p={6} flex="1 1 0px" mih={200} style={{ overflow: 'auto' }}>
          {matches.shown.map(({ id, name }) => (
            <NavLink
              key={id}
              component="button"
              active={id === code}
              aria-current={id === code}
              label={name[locale]}
              rightSection={<ZoneSign code={id} />}
              onClick={() => setAddress({ zone: id })}
            />
          ))}
          <MorePages query={matches} />
          {matches.shown.length === 0 && <Empty icon={SearchX} title={t.noMatch} />}
        </Panel>
      </Stack>
      <AfterPaint>
        <ZonesMap zones={zones} selected={selected} onPress={(id) => setAddress({ zone: id })} />
      </AfterPaint>
    </Flex>
  );
}
