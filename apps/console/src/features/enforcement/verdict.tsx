import { useFormat, useTexts } from '@city/client';
import type { PlateCheck } from '@city/contract';
import { Group, Text } from '@mantine/core';
import { Fact, Facts, Notice, Panel, PlateView, ZoneSign } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** It stands above the form, where a phone's keyboard cannot hide it. */
export function Verdict({ check }: { check: PlateCheck }) {
  const t = useTexts(texts);
  const { code, moment } = useFormat();
  const { plate, cover, paidElsewhere, isAccessibleBayAllowed, checkedAt } = check;
  return (
    <>
      <Notice tone={cover ? 'good' : 'bad'}>
        <Group justify="space-between">
          <Text fz="h1" fw={600}>
            {cover ? t.covered : t.notCovered}
          </Text>
          <PlateView plate={plate} />
        </Group>
      </Notice>
      {isAccessibleBayAllowed !== undefined && (
        <Notice tone={isAccessibleBayAllowed ? 'good' : 'bad'}>
          {isAccessibleBayAllowed ? t.bayAllowed : t.bayNotAllowed}
        </Notice>
      )}
      {!cover && check.isPaymentUnderWay && <Notice tone="warning">{t.paymentUnderWay}</Notice>}
      {!cover && paidElsewhere && (
        <Notice tone="warning">
          {t.paidElsewhere(code(paidElsewhere.zoneId), moment(paidElsewhere.until, checkedAt))}
        </Notice>
      )}
    </>
  );
}

export function CheckFacts({ check }: { check: PlateCheck }) {
  const t = useTexts(texts);
  const { code, moment, time, dateTime } = useFormat();
  const { zoneId, cover, recentlyEnded, checkedAt } = check;
  return (
    <Panel>
      <Facts>
        <Fact label={t.reference}>{code(check.reference)}</Fact>
        <Fact label={t.zone}>
          <ZoneSign code={zoneId} />
        </Fact>
        {cover && <Fact label={t.coveredBy}>{t.kinds[cover.kind]}</Fact>}
        {cover?.until && <Fact label={t.until}>{moment(cover.until, checkedAt)}</Fact>}
        {recentlyEnded?.until && (
          <Fact label={t.justEnded}>
            {t.kinds[recentlyEnded.kind]} · {time(recentlyEnded.until)}
          </Fact>
        )}
        <Fact label={t.checkedAt}>{dateTime(checkedAt)}</Fact>
      </Facts>
    </Panel>
  );
}
