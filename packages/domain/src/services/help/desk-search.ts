import { addDays } from '../../basics/calendar.ts';
import { formats } from '../../basics/formats.ts';
import { LOCALES, type Localised } from '../../basics/language.ts';
import {
  ISSUER_NAMES,
  MOTORCYCLE,
  normalisePlate,
  PLATE_ISSUERS,
  type Plate,
  type PlateIssuer,
} from '../../basics/plates.ts';
import {
  foldArabic,
  normaliseCode,
  normaliseDigits,
  normaliseLine,
  referenceIn,
  searchKey,
  searchWords,
} from '../../basics/typed-input.ts';

export const SEARCH_KIND_NAMES = {
  nationalId: { en: 'Emirates ID', ar: 'رقم الهوية' },
  card: { en: 'Card', ar: 'البطاقة' },
  plate: { en: 'Plate', ar: 'اللوحة' },
  code: { en: 'Reference or account number', ar: 'رقم مرجعي أو رقم حساب' },
  name: { en: 'Name', ar: 'الاسم' },
} satisfies Record<keyof DeskSearch, Localised>;

/** Every way in which an agent's words can be meant. */
export interface DeskSearch {
  nationalId?: string;
  card?: { lastDigits: string; day: string };
  plate?: Partial<Plate> & { number: string };
  code?: string;
  name?: string[];
}

const DAYS_BACK = new Map([
  ['today', 0],
  ['اليوم', 0],
  ['yesterday', 1],
  ['امس', 1],
]);

/** With no year, it is the last such day that there has been. */
function readPastDay(typed: string, today: string): string | undefined {
  const daysBack = DAYS_BACK.get(foldArabic(typed.toLowerCase()));
  if (daysBack !== undefined) return addDays(today, -daysBack);

  const parts = typed.split(/[\s/.-]+/);
  const [day = '', month = '', year, extra] = parts[0]?.length === 4 ? [...parts].reverse() : parts;
  const dateIn = (inYear: string | number, monthNumber: number | string) =>
    `${inYear}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  const isNamed = (number: number) =>
    LOCALES.some((locale) =>
      searchKey(month).startsWith(
        searchKey(formats[locale].date(`2000-${String(number).padStart(2, '0')}-01`)).replace(
          /\d/g,
          '',
        ),
      ),
    );
  const monthNumber = Array.from({ length: 12 }, (_, index) => index + 1).find(isNamed) ?? month;
  const thisYear = Number(today.slice(0, 4));
  const years = year ? [year.padStart(4, '20')] : [thisYear, thisYear - 1];
  return extra
    ? undefined
    : years
        .map((each) => dateIn(each, monthNumber))
        .find((date) => isCalendarDay(date) && date <= today);
}

const isCalendarDay = (date: string) =>
  new Date(`${date}T00:00Z`).toJSON()?.startsWith(date) ?? false;

function readCard(text: string, today: string): DeskSearch['card'] {
  const [, lastDigits = '', when = ''] = /^\D*?(\d{4})[\s,،]+(?:on\s+)?(.+)$/i.exec(text) ?? [];
  const day = when && readPastDay(when, today);
  return day ? { lastDigits, day } : undefined;
}

/** As plates print them, or callers say them. Saudi Arabia leads, since the others can be its codes. */
const SHORT_NAMES: [PlateIssuer, ...string[]][] = [
  ['saudiArabia', 'SAUDI', 'KSA'],
  ['abuDhabi', 'A.D'],
  ['sharjah', 'SHJ'],
  ['ummAlQuwain', 'UAQ'],
  ['rasAlKhaimah', 'RAK'],
  ['fujairah', 'FUJ'],
  ['otherCountry', 'INTL'],
];

function readPlate(text: string): DeskSearch['plate'] {
  let rest = foldArabic(text.toUpperCase());
  const takeOut = (names: Localised | string[]) =>
    Object.values(names).some((name) => {
      const before = rest;
      rest = rest.replace(foldArabic(name.toUpperCase()), ' ');
      return rest !== before;
    });
  const isMotorcycle = takeOut(MOTORCYCLE) || undefined;
  const emirate =
    PLATE_ISSUERS.find((issuer) => takeOut(ISSUER_NAMES[issuer])) ??
    SHORT_NAMES.find(([, ...names]) => takeOut(names))?.[0];
  if (emirate === 'otherCountry')
    return { emirate, isMotorcycle, number: rest.replace(/[^A-Z\d]/g, '') };

  const parts = rest.match(/\p{L}[\p{L} ]*|\d+/gu) ?? [];
  // Saudi and Omani plates print their letters last.
  const [digits = '', letters = '', extra] = /\d/.test(parts.at(-1) ?? '')
    ? [...parts].reverse()
    : parts;
  // Only a Saudi code can be in Arabic, and any other reads the same as one.
  const { code, number } = normalisePlate({
    emirate: 'saudiArabia',
    code: letters,
    number: digits,
  });
  if (extra || !/^\d{1,6}$/.test(digits) || !/^[A-Z\d]{0,3}$/.test(code)) return undefined;
  return { emirate, isMotorcycle, code: code || undefined, number };
}

export function readDeskSearch(typed: string, today: string): DeskSearch {
  const text = normaliseLine(normaliseDigits(typed));
  const code = normaliseCode(referenceIn(text));
  if (/^784\d{12}$/.test(code)) return { nationalId: code };
  const card = readCard(text, today);
  if (card) return { card };
  const words = searchWords(text);
  return {
    plate: readPlate(text),
    code: /^[A-Z\d]{6,}$/.test(code) ? code : undefined,
    name: words.some((word) => /^\p{L}{3}/u.test(word)) ? words : undefined,
  };
}

/** A mobile number or an email address: what callers offer first, and the desk cannot search by. */
export const isContactDetail = (typed: string) =>
  /\S@\S|^((\+|00)\d{8,15}|(9710?|0)?5\d{8})$/.test(normaliseCode(typed).replace(/[().]/g, ''));
