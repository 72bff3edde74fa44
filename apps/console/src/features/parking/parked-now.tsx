import { useFormat, useLocale, useTexts } from '@city/client';
import type { OverviewFields } from '@city/contract';
import { defineTexts } from '@city/domain';
import { Text } from '@mantine/core';
import { Figure, Panel, PanelRow, Pill, ZoneSign } from '../../ui/index.ts';

const texts = defineTexts({
  en: {
    parkedNow: 'Parked now',
    sessions: 'Sessions running',
    busiest: 'Busiest zones',
    none: 'Nobody is parked through the app.',
    of: (sessions: number, capacity: number) => `${sessions} of ${capacity}`,
  },
  ar: {
    parkedNow: 'المركبات الواقفة الآن',
    sessions: 'جلسات الوقوف السارية',
    busiest: 'أكثر المناطق ازدحامًا',
    none: 'لا توجد مركبات واقفة عبر التطبيق.',
    of: (sessions, capacity) => `${sessions} من ${capacity}`,
  },
});

type Props = { value: OverviewFields['parkedNow'] };

export function ParkedNow({ value }: Props) {
  const t = useTexts(texts);
  return (
    <Figure label={t.parkedNow} value={value.sessions.toLocaleString('en')} remark={t.sessions} />
  );
}

export function BusiestZones({ value: { busiestZones } }: Props) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { code } = useFormat();

  return (
    <Panel title={t.busiest} flex="1 1 21rem">
      {busiestZones.length === 0 && <Text c="dimmed">{t.none}</Text>}
      {busiestZones.map(({ id, name, sessions, capacity }) => (
        <PanelRow
          key={id}
          name={
            <>
              <ZoneSign code={id} />
              {name[locale]}
            </>
          }
          remark={t.of(sessions, capacity)}
        >
          <Pill tone="primary">{code(`${Math.round((100 * sessions) / capacity)}%`)}</Pill>
        </PanelRow>
      ))}
    </Panel>
  );
}
