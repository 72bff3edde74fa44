import { useTexts } from '@city/client';
import type { OverviewFields } from '@city/contract';
import { Figure } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function WrongFines({ value }: { value: OverviewFields['wrongFinesCancelled'] }) {
  const t = useTexts(texts);
  return (
    <Figure label={t.wrongFines} value={value.lastWeek.toLocaleString('en')} remark={t.unasked} />
  );
}
