import { hash } from 'node:crypto';
import type { DocumentSummary } from '@city/contract';
import { formats, hasExpired, localise, type Fact, type Locale, type Standing } from '@city/domain';
import type { Paper } from './parts.ts';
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

const spellOut = ([label, value, sign]: Fact) => ({ label, value, ...sign });

/** For a screen, which says all that the PDF does. */
export const toDocument = ({ summary, side, qrCode }: Paper): DocumentSummary => ({
  ...summary,
  qrCode,
  wording: localise((locale) => {
    const { headline, facts, notes } = side(locale);
    return { headline: spellOut(headline), facts: facts.map(spellOut), notes };
  }),
});
