import { useFormat, useLocale, useTexts } from '@city/client';
import type { TariffException } from '@city/contract';
import { periodsInWords } from '@city/domain';
import { texts } from './texts.ts';

export const KINDS = ['holiday', 'season', 'event'] as const;
export const KIND_TONES = { holiday: 'good', season: 'primary', event: 'warning' } as const;

export function kindOf({ periods }: TariffException): (typeof KINDS)[number] {
  if (!periods) return 'event';
  return periods.length > 0 ? 'season' : 'holiday';
}

/** An entry's hours, with their rates. */
export function useHoursText() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { list } = useFormat();
  return ({ periods, events }: TariffException) => {
    const hours = periods ? periodsInWords(periods, locale) || t.meanings.holiday : '';
    return list([hours, periodsInWords(events, locale)].filter(Boolean));
  };
}
