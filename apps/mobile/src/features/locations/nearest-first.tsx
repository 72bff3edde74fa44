import type { Place } from '@city/contract';
import { sortPlaces } from '@city/domain';
import { useState } from 'react';
import type { PositionReading } from '../../device/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Badge, Column, Notice, Text, useIsTextLarge } from '../../ui/index.ts';
import { usePositionQuery } from './queries.ts';
import { texts } from './texts.ts';

type PositionStatus = PositionReading['status'] | 'searching';

/** It asks for permission once. Until there is a position, the order is by name. */
export function useNearestFirst<T extends Place>(places: T[] | undefined) {
  const locale = useLocale();
  const [mayAsk, setMayAsk] = useState(true);
  const { data: reading } = usePositionQuery({ mayAsk });
  // Closing Android's "turn on location" dialog returns to the app, which would open it again.
  if (mayAsk && reading && reading.status !== 'found') setMayAsk(false);

  const here = reading?.status === 'found' ? reading.point : undefined;
  const sorted = sortPlaces(places ?? [], here, locale);
  const status: PositionStatus = reading?.status ?? 'searching';
  return { sorted, here, status };
}

export function OrderNotice({ status }: { status: PositionStatus }) {
  const t = useTexts(texts);
  return status === 'found' ? null : <Notice tone="primary" text={t.byName[status]} />;
}

export function Distance({ metres, isNearest }: { metres: number; isNearest: boolean }) {
  const t = useTexts(texts);
  const alignItems = useIsTextLarge() ? 'flex-start' : 'flex-end';
  return (
    <Column gap={4} style={{ alignItems }}>
      {isNearest && <Badge tone="good" label={t.nearest} />}
      <Text variant="label">{useFormat().distance(metres)}</Text>
    </Column>
  );
}
