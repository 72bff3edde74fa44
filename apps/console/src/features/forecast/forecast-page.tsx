import { useFormat, useTexts } from '@city/client';
import type { ForecastAccuracy } from '@city/contract';
import { localise } from '@city/domain';
import { Stack } from '@mantine/core';
import { ChartColumn } from 'lucide-react';
import { Loaded, readAhead } from '../../api/index.ts';
import { DataTable, Empty, Fact, Facts, Page, Panel, type Section } from '../../ui/index.ts';
import { forecastApi, useForecastAccuracyQuery } from './queries.ts';
import { texts } from './texts.ts';

export const forecastSection: Section = {
  path: '/forecasts',
  roles: ['administrator'],
  group: 'city',
  name: localise((locale) => texts[locale].title),
  icon: ChartColumn,
  Page: ForecastPage,
  readAhead: () => readAhead(forecastApi.endpoints.forecastAccuracy, undefined),
};

function ForecastPage() {
  const t = useTexts(texts);
  const format = useFormat();
  const query = useForecastAccuracyQuery();
  const when = (moment: string | null) => (moment ? format.dateTime(moment) : t.notYet);
  return (
    <Page title={t.title} hint={t.hint}>
      <Loaded query={query}>
        {({ trainedAt, madeAt, horizons }) => (
          <Stack maw={820}>
            <Panel>
              <AccuracyTable horizons={horizons} />
            </Panel>
            <Panel>
              <Facts>
                <Fact label={t.madeAt}>{when(madeAt)}</Fact>
                <Fact label={t.trainedAt}>{when(trainedAt)}</Fact>
              </Facts>
            </Panel>
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}

function AccuracyTable({ horizons }: { horizons: ForecastAccuracy[] }) {
  const t = useTexts(texts);
  const { code, duration } = useFormat();
  const percent = (share: number) => code(`${Math.round(share * 100)}%`);
  const body = horizons.map((row) => [
    duration(row.horizonHours * 60),
    row.meanErrorPoints.toFixed(1),
    percent(row.shareOfColoursRight),
    percent(row.meanConfidence),
    row.count.toLocaleString('en'),
  ]);
  return (
    <DataTable
      hint={t.howToRead}
      head={[t.ahead, t.meanError, t.coloursRight, t.confidence, t.count]}
      body={body}
      empty={<Empty icon={ChartColumn} title={t.none} />}
    />
  );
}
