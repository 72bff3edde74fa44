import { useFormat, useLocale, useParts, useTexts } from '@city/client';
import type { OverviewFields } from '@city/contract';
import { defineTexts, roleForCase, type CaseKind } from '@city/domain';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { Panel, PanelRow, Pill } from '../../ui/index.ts';
import { useMe } from '../staff/index.ts';
import type { DeskSection } from './desk-page.tsx';

const texts = defineTexts({
  en: { title: 'Waiting for an officer', oldest: (moment: string) => `oldest from ${moment}` },
  ar: { title: 'بانتظار موظف', oldest: (moment) => `أقدمها منذ ${moment}` },
});

/** A link for those who work the queue. */
function QueueName({ kind }: { kind: CaseKind }) {
  const locale = useLocale();
  const { sections } = useParts<{ sections: Partial<DeskSection>[] }>();
  const { name, path } = sections.find((section) => section.kind === kind) ?? {};
  const canOpen = useMe()?.roles.includes(roleForCase(kind));
  if (!path || !canOpen) return name?.[locale];
  return (
    <Anchor component={Link} to={path} inherit underline="always">
      {name?.[locale]}
    </Anchor>
  );
}

export function WaitingCases({ value }: { value: OverviewFields['queues'] }) {
  const t = useTexts(texts);
  const { dateTime } = useFormat();

  return (
    <Panel title={t.title} flex="1 1 26rem">
      {value.map(({ kind, waiting, oldestAt }) => (
        <PanelRow
          key={kind}
          name={<QueueName kind={kind} />}
          remark={oldestAt && t.oldest(dateTime(oldestAt))}
        >
          <Pill tone="primary">{waiting}</Pill>
        </PanelRow>
      ))}
    </Panel>
  );
}
