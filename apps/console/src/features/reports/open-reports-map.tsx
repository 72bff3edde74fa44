import { useLocale, useTexts } from '@city/client';
import type { OutputOf } from '@city/contract';
import { boundsOfPoints, MAX_MAPPED_REPORTS, REPORT_CATEGORY_NAMES } from '@city/domain';
import { Stack, Text, Title } from '@mantine/core';
import { useMemo, useState } from 'react';
import { useNavigate } from 'react-router';
import { Loaded } from '../../api/index.ts';
import { CityMap, Notice } from '../../ui/index.ts';
import { KEEP_FRESH, useDesk } from '../cases/index.ts';
import { useOpenPlacesQuery } from './queries.ts';
import { texts } from './texts.ts';

type Places = OutputOf<'GET /v1/staff/reports/map'>;

export function OpenReportsMap() {
  const t = useTexts(texts);
  const query = useOpenPlacesQuery({ query: useDesk().filter }, KEEP_FRESH);
  return (
    <Stack p="lg" h="100%">
      <div>
        <Title order={2} size="h1">
          {t.openReports}
        </Title>
        <Text c="dimmed">{query.currentData?.length === 0 ? t.noneOpen : t.mapHint}</Text>
      </div>
      <Loaded query={query}>{(places) => <PlacesMap places={places} />}</Loaded>
    </Stack>
  );
}

function PlacesMap({ places }: { places: Places }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const navigate = useNavigate();
  const { linkTo } = useDesk();
  // A report that arrives must not move the map under the officer's hand.
  const [camera] = useState(() => boundsOfPoints(places.map(({ point }) => point)));
  const pins = useMemo(
    () =>
      places.map(({ category, ...pin }) => ({
        ...pin,
        label: REPORT_CATEGORY_NAMES[category][locale],
      })),
    [places, locale],
  );
  return (
    <>
      {places.length === MAX_MAPPED_REPORTS && <Notice tone="warning">{t.mapIsFull}</Notice>}
      <CityMap
        label={t.openReports}
        camera={camera}
        pins={pins}
        onPressPin={(id) => void navigate(linkTo(id))}
      />
    </>
  );
}
