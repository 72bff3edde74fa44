import { useFormat, useLocale, useParts, useTexts } from '@city/client';
import type { OverviewFields } from '@city/contract';
import { defineTexts } from '@city/domain';
import { Panel, PanelRow, Pill } from '../../ui/index.ts';
import type { DeskSection } from './desk-page.tsx';

const texts = defineTexts({
  en: { title: 'Waiting for an officer', oldest: (moment: string) => `oldest from ${moment}` },
  ar: { title: 'بانتظار موظف', oldest: (moment) => `أقدمها منذ ${moment}` },
});

export function WaitingCases({ value }: { value: OverviewFields['queues'] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { dateTime } = useFormat();
  const { sections } = useParts<{ sections: Partial<DeskSection>[] }>();

  return (
    <Panel title={t.title} flex="1 1 26rem">
      {value.map(({ kind, waiting, oldestAt }) => (
        <PanelRow
          key={kind}
          name={sections.find((section) => section.kind === kind)?.name?.[locale]}
          remark={oldestAt && t.oldest(dateTime(oldestAt))}
        >
          <Pill tone="primary">{waiting}</Pill>
        </PanelRow>
      ))}
    </Panel>
  );
}
