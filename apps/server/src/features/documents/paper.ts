import { hash } from 'node:crypto';
import { formats, hasExpired, localise, type Locale, type Standing } from '@city/domain';
import { paperTexts } from './texts.ts';

const EXPIRED: Standing = { tone: 'bad', name: { en: 'Expired', ar: 'انتهت الصلاحية' } };

export const revisionOf = (...said: unknown[]) => hash('sha1', JSON.stringify(said)).slice(0, 12);
export const untilText = (subject: string, lastDay: string, locale: Locale) =>
  `${subject} · ${paperTexts[locale].until(formats[locale].date(lastDay).replaceAll(' ', '\u00A0'))}`;

/** Never a bare "Valid", since a saved or shared copy outlives that. */
export function standingUntil(lastDay: string, now: Date): Standing {
  if (hasExpired(lastDay, now)) return EXPIRED;
  const name = localise((locale) => paperTexts[locale].validUntil(formats[locale].date(lastDay)));
  return { tone: 'good', name };
}
