import { useFormat, useLocale, useTexts } from '@city/client';
import type { OverviewFields } from '@city/contract';
import { OUTSIDE_SERVICE_NAMES } from '@city/domain';
import { Panel, PanelRow, Pill } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function OutsideServices({ value }: { value: OverviewFields['outsideServices'] }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { dateTime } = useFormat();

  return (
    <Panel title={t.outsideServices} flex="1 1 26rem">
      {value.map(({ service, calledAt, failingSince, waiting }) => (
        <PanelRow
          key={service}
          name={OUTSIDE_SERVICE_NAMES[service][locale]}
          remark={waiting > 0 && t.waiting(waiting)}
        >
          {failingSince ? (
            <Pill tone="bad">{t.failingSince(dateTime(failingSince))}</Pill>
          ) : (
            <Pill tone={calledAt ? 'good' : 'muted'}>{calledAt ? t.working : t.notCalled}</Pill>
          )}
        </PanelRow>
      ))}
    </Panel>
  );
}
