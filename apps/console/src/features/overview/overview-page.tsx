import { useParts, useTexts } from '@city/client';
import { keysOf, localise, MINUTE_MS } from '@city/domain';
import { Group } from '@mantine/core';
import { LayoutDashboard } from 'lucide-react';
import { Loaded, readAhead } from '../../api/index.ts';
import { Page, type Section } from '../../ui/index.ts';
import type { OverviewParts } from './parts.ts';
import { overviewApi, useOverviewQuery } from './queries.ts';
import { texts } from './texts.ts';

export const overviewSection: Section = {
  path: '/overview',
  name: localise((locale) => texts[locale].overview),
  icon: LayoutDashboard,
  Page: OverviewPage,
  readAhead: () => readAhead(overviewApi.endpoints.overview, undefined),
};

function OverviewPage() {
  const t = useTexts(texts);
  const views = useParts<OverviewParts>().overview;
  const query = useOverviewQuery(undefined, { pollingInterval: MINUTE_MS });

  return (
    <Page title={t.overview} hint={t.hint}>
      <Loaded query={query}>
        {(overview) =>
          (['Figures', 'Panel'] as const).map((part) => (
            <Group key={part} align="stretch">
              {keysOf(views).map((name) => {
                const View = views[name][part];
                return (
                  View && overview[name] && <View key={name} value={overview[name] as never} />
                );
              })}
            </Group>
          ))
        }
      </Loaded>
    </Page>
  );
}
