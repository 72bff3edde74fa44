import {
  arabicPlural,
  defineTexts,
  englishPlural,
  leftToRight,
  type Localised,
} from './language.ts';
import { filsToDecimal } from './money.ts';
import {
  addMs,
  DAY_MINUTES,
  DAY_MS,
  dubaiDate,
  dubaiTime,
  SECOND_MS,
  type Instant,
} from './time.ts';

const vocabulary = defineTexts({
  en: {
    code: (text: string) => text,
    money: (amount: string) => `AED\u00A0${amount}`,
    hours: (count: number) => `${count} h`,
    minutes: (count: number) => `${count} min`,
    days: englishPlural({ one: '# day', other: '# days' }),
    months: englishPlural({ one: '# month', other: '# months' }),
    years: englishPlural({ one: '# year', other: '# years' }),
    metres: 'm',
    kilometres: 'km',
    and: ' ',
    comma: ', ',
    tomorrow: (time: string) => `${time} tomorrow`,
    weekdayNames: 'Sunday Monday Tuesday Wednesday Thursday Friday Saturday'.split(' '),
    monthNames: 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' '),
  },
  ar: {
    code: leftToRight,
    money: (amount) => `${leftToRight(amount)}\u00A0د.إ`,
    hours: arabicPlural({
      zero: '# ساعة',
      one: 'ساعة',
      two: 'ساعتان',
      few: '# ساعات',
      many: '# ساعة',
      other: '# ساعة',
    }),
    minutes: arabicPlural({
      zero: '# دقيقة',
      one: 'دقيقة',
      two: 'دقيقتان',
      few: '# دقائق',
      many: '# دقيقة',
      other: '# دقيقة',
    }),
    days: arabicPlural({
      zero: '# يوم',
      one: 'يوم',
      two: 'يومان',
      few: '# أيام',
      many: '# يومًا',
      other: '# يوم',
    }),
    months: arabicPlural({
      zero: '# شهر',
      one: 'شهر',
      two: 'شهران',
      few: '# أشهر',
      many: '# شهرًا',
      other: '# شهر',
    }),
    years: arabicPlural({
      zero: '# سنة',
      one: 'سنة',
      two: 'سنتان',
      few: '# سنوات',
      many: '# سنة',
      other: '# سنة',
    }),
    metres: 'م',
    kilometres: 'كم',
    and: ' و',
    comma: '، ',
    tomorrow: (time) => `${time} غدًا`,
    weekdayNames: 'الأحد الاثنين الثلاثاء الأربعاء الخميس الجمعة السبت'.split(' '),
    monthNames: 'يناير فبراير مارس أبريل مايو يونيو يوليو أغسطس سبتمبر أكتوبر نوفمبر ديسمبر'.split(
      ' ',
    ),
  },
});

const withThousands = (decimal: string) => decimal.replace(/\B(?=(\d{3})+\.)/g, ',');

function createFormat(words: typeof vocabulary.en) {
  const time = (instant: Instant) => words.code(dubaiTime(instant));
  const month = (monthOrDay: string) =>
    `${words.monthNames[Number(monthOrDay.slice(5, 7)) - 1]} ${monthOrDay.slice(0, 4)}`;
  const date = (day: string) => `${Number(day.slice(8))} ${month(day)}`;
  const dateTime = (instant: Instant) => date(dubaiDate(instant)) + words.comma + time(instant);

  return {
    code: words.code,
    phone: (number: string) => words.code(number.replaceAll(' ', '\u00A0')),
    days: words.days,
    months: (count: number) => (count % 12 === 0 ? words.years(count / 12) : words.months(count)),
    time,
    month,
    date,
    dateTime,
    dateRange: (firstDay: string, lastDay: string) =>
      firstDay === lastDay ? date(firstDay) : `${date(firstDay)} – ${date(lastDay)}`,
    list: (items: string[]) => items.join(words.comma),
    money: (fils: number) => words.money(withThousands(filsToDecimal(fils))),
    distance: (metres: number) =>
      metres < 995
        ? `${Math.round(metres / 10) * 10} ${words.metres}`
        : `${(metres / 1000).toFixed(1)} ${words.kilometres}`,
    duration: (totalMinutes: number) => {
      // Signs say "24 h", so days are counted only from the second.
      const days = totalMinutes < 2 * DAY_MINUTES ? 0 : Math.floor(totalMinutes / DAY_MINUTES);
      const [hours, minutes] = [Math.floor(totalMinutes / 60) - 24 * days, totalMinutes % 60];
      const parts = [
        days && words.days(days),
        hours && words.hours(hours),
        minutes && words.minutes(minutes),
      ];
      return parts.filter(Boolean).join(words.and) || words.minutes(0);
    },
    /** A time, with its day unless that is today. */
    moment: (instant: Instant, now: Instant) => {
      if (dubaiDate(instant) === dubaiDate(now)) return time(instant);
      const isTomorrow = dubaiDate(instant) === dubaiDate(addMs(now, DAY_MS));
      return isTomorrow ? words.tomorrow(time(instant)) : dateTime(instant);
    },
    /** A time to come, by its weekday within the week, which still reads right tomorrow. */
    coming: (instant: Instant, now: Instant) => {
      const day = dubaiDate(instant);
      if (day === dubaiDate(now)) return time(instant);
      if (day > dubaiDate(addMs(now, 6 * DAY_MS))) return dateTime(instant);
      return `${words.weekdayNames[new Date(day).getUTCDay()]} ${time(instant)}`;
    },
  };
}

export type Format = ReturnType<typeof createFormat>;

/** Written without Intl, so that Hermes, browsers and the server print the same text. */
export const formats: Localised<Format> = {
  en: createFormat(vocabulary.en),
  ar: createFormat(vocabulary.ar),
};

const twoDigits = (count: number) => String(count).padStart(2, '0');

/** `1:12:40`, rounded down so that it never promises a second that is not paid for. */
export function formatCountdown(remainingMs: number): string {
  const seconds = Math.max(0, Math.floor(remainingMs / SECOND_MS));
  const minutes = Math.floor(seconds / 60);
  return `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}:${twoDigits(seconds % 60)}`;
}
