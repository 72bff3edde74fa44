import { useFormat, useLocale, useTexts } from '@city/client';
import type { TariffVersion } from '@city/contract';
import { firstHourFils, localise, versionOn } from '@city/domain';
import { Anchor, Button, Group } from '@mantine/core';
import { Tags } from 'lucide-react';
import { Link } from 'react-router';
import { Loaded, readAhead } from '../../../api/index.ts';
import {
  Empty,
  Notice,
  Page,
  Panel,
  RecordTable,
  useAddressState,
  useToday,
  ZoneSign,
  type Section,
} from '../../../ui/index.ts';
import { ImportButton } from '../../imports/index.ts';
import { useDraft } from '../../staff/index.ts';
import { useTariffsQuery, useZonesQuery, zonesApi } from '../queries.ts';
import { texts as zoneTexts } from '../texts.ts';
import { DraftPage } from './draft-page.tsx';
import { TariffPage } from './tariff-page.tsx';
import { texts } from './texts.ts';

export const tariffsSection: Section = {
  path: '/tariffs',
  roles: ['administrator'],
  group: 'city',
  name: localise((locale) => texts[locale].tariffs),
  icon: Tags,
  Page: TariffsPage,
  readAhead: () => readAhead(zonesApi.endpoints.tariffs, undefined),
};

function TariffsPage() {
  const t = useTexts(texts);
  const query = useTariffsQuery();
  const [{ tariff }, setAddress] = useAddressState<'tariff' | 'version'>();
  const [isAdding, setIsAdding] = useDraft('new tariff', false);
  const own = query.data?.versions.filter(({ tariffId }) => tariffId === tariff) ?? [];

  if (own.length > 0) return <TariffPage key={tariff} versions={own} />;
  if (isAdding && query.data) {
    return (
      <DraftPage
        versions={query.data.versions}
        base={undefined}
        onClose={(next) => {
          setIsAdding(false);
          if (next) setAddress(next);
        }}
      />
    );
  }

  const actions = (
    <Group gap="xs">
      <ImportButton
        subject="tariffs"
        title={t.import}
        fileLabel={t.file}
        renderId={(id) => <bdi>{id}</bdi>}
      />
      <Button onClick={() => setIsAdding(true)}>{t.add}</Button>
    </Group>
  );
  return (
    <Page title={t.tariffs} hint={t.hint} actions={actions}>
      {tariff && query.isSuccess && !query.isFetching && (
        <Notice tone="warning">{t.notFound}</Notice>
      )}
      <Panel>
        <Loaded query={query}>{({ versions }) => <TariffTable versions={versions} />}</Loaded>
      </Panel>
    </Page>
  );
}

function TariffTable({ versions }: { versions: TariffVersion[] }) {
  const t = useTexts(texts);
  const today = useToday();
  const general = useTexts(zoneTexts);
  const locale = useLocale();
  const { money, duration, date } = useFormat();
  const { data: zones } = useZonesQuery();

  const body = [...new Set(versions.map(({ tariffId }) => tariffId))].map((code) => {
    const own = versions.filter(({ tariffId }) => tariffId === code);
    const next = own.find(({ firstDay }) => firstDay > today);
    const { name, prices, capFils, maxMinutes } = (versionOn(own, today) ?? next) as TariffVersion;
    return [
      <ZoneSign key="code" code={code} />,
      <Anchor key="name" component={Link} to={`?tariff=${code}`} fw={600}>
        {name[locale]}
      </Anchor>,
      money(firstHourFils(prices)),
      capFils ? money(capFils) : t.noCap,
      duration(maxMinutes),
      zones?.filter(({ tariffId }) => tariffId === code).length,
      next ? date(next.firstDay) : '–',
    ];
  });
  return (
    <RecordTable
      head={[t.code, t.name, t.firstHour, t.cap, general.longestStay, general.zones, t.nextChange]}
      body={body}
      empty={<Empty icon={Tags} title={t.none} hint={t.noneHint} />}
    />
  );
}
