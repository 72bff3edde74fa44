import type { Zone } from '@city/contract';
import { currentRate } from '@city/domain';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { texts } from './texts.ts';
import { useTariffs } from './use-tariffs.ts';

/** What a zone costs at this minute, and until when. */
export function useTariffText() {
  const t = useTexts(texts);
  const { coming, money } = useFormat();
  const now = useNow();
  const tariffOf = useTariffs();

  function priceOf({ id }: Zone) {
    const tariff = tariffOf(id);
    if (!tariff) return undefined;
    const { rateFilsPerHour, isStepped, until } = currentRate(tariff, now);
    const rate = (isStepped ? t.firstHour : t.perHour)(money(rateFilsPerHour));
    const price = rateFilsPerHour > 0 ? rate : t.free;
    return until ? t.until(price, coming(until, now)) : price;
  }

  return (zone: Zone) => [t.types[zone.type], priceOf(zone)].filter(Boolean).join(' · ');
}
