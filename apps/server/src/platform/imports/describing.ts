import { describeChange, localise, ownDirection, type Locale, type Localised } from '@city/domain';

const NAME = { en: 'Name', ar: 'الاسم' };
const NONE = { en: 'none', ar: 'لا شيء' };
const ADDED = { en: 'added', ar: 'إضافة' };
const SEPARATOR = { en: '; ', ar: '؛ ' };

const bothNames = ({ en, ar }: Localised, locale: Locale) =>
  en === ar ? en : { en: `${en} / ${ar}`, ar: `${ar} / ${ownDirection(en)}` }[locale];

/**
 * What changed in a record, or all of it where there was none. For previews and the audit log.
 * `noteOn` tells of a change that has no two values to show.
 */
export function describing<T extends { name: Localised }>(
  factsOf: (record: T, locale: Locale) => Record<string, string>,
  noteOn?: (before: T, after: T, locale: Locale) => string | false,
) {
  const withName = (record: T, locale: Locale) => ({
    [NAME[locale]]: bothNames(record.name, locale),
    ...factsOf(record, locale),
  });

  function changesIn(before: T, after: T, locale: Locale) {
    const earlier = withName(before, locale);
    const changes = Object.entries(withName(after, locale))
      .filter(([what, value]) => earlier[what] !== value)
      .map(([what, value]) =>
        earlier[what]
          ? describeChange[locale](what, earlier[what], value || NONE[locale])
          : value && `${what}: ${value} (${ADDED[locale]})`,
      );
    return [...changes, noteOn?.(before, after, locale)];
  }

  const allOf = (record: T, locale: Locale) =>
    Object.entries(withName(record, locale)).map(([what, value]) => value && `${what}: ${value}`);

  return ({ before, after }: { before?: T; after: T }) =>
    localise((locale) =>
      (before ? changesIn(before, after, locale) : allOf(after, locale))
        .filter(Boolean)
        .join(SEPARATOR[locale]),
    );
}
