import type { Zone } from '@city/contract';
import { appliesOn, dubaiDate, periodsInWords, termsOn } from '@city/domain';
import { useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Column, Text } from '../../ui/index.ts';
import { PaidHours } from './paid-hours.tsx';
import { PriceTable } from './price-table.tsx';
import { texts } from './texts.ts';
import { useTariffText } from './use-tariff-text.ts';
import { useFreshPrices, useTariffs } from './use-tariffs.ts';

/** The price now, and all that the zone's sign says. */
export function ZonePrices({ zone }: { zone: Zone }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const { duration, date } = useFormat();
  const tariffText = useTariffText();
  const tariff = useTariffs()(zone.id);
  const today = dubaiDate(useNow());
  useFreshPrices(zone.id);

  const terms = tariff && termsOn(tariff, today);
  const { maxMinutes, schedule } = terms ?? zone;
  const change = tariff?.versions.find(({ firstDay }) => firstDay > today);
  const exceptions = tariff?.exceptions.filter((one) => appliesOn(one, today)) ?? [];
  const hoursToday = schedule && exceptions.find(({ periods }) => periods)?.periods;
  const events = exceptions.flatMap((one) => one.events);
  const notes = [
    hoursToday?.length && t.paidToday(periodsInWords(hoursToday, locale)),
    events.length > 0 && t.eventToday(periodsInWords(events, locale)),
    change && t.changesOn(date(change.firstDay)),
  ].filter(Boolean);

  return (
    <>
      <Column gap={0}>
        <Text variant="strong">{tariffText(zone)}</Text>
        <Text variant="caption">{`${t.maxStay(duration(maxMinutes))} · ${t.spaces(zone.capacity)}`}</Text>
        <PaidHours schedule={schedule} />
        {notes.length > 0 && (
          <Text variant="caption" color="warning">
            {notes.join('\n')}
          </Text>
        )}
      </Column>
      {terms && zone.tariffId ? <PriceTable {...terms} /> : null}
    </>
  );
}
