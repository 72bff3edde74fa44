import type { ZoneSummary } from '@city/contract';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { texts } from './texts.ts';

export function useTariffText() {
  const t = useTexts(texts);
  const { money } = useFormat();
  return (zone: ZoneSummary) => `${t.types[zone.type]} · ${t.perHour(money(zone.rateFilsPerHour))}`;
}
