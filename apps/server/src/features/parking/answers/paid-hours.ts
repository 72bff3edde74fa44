import {
  addDays,
  DAY_MINUTES,
  defineTexts,
  dubaiDate,
  firstMinute,
  isFreeAt,
  nextPaidMinute,
  spansFrom,
  startOfDubaiDay,
  timeOfDay,
  weekdayOf,
  WEEKDAYS,
  type Span,
  type Tariff,
} from '@city/domain';
import type { Asking } from '../../assistant/index.ts';
import { describePermitCover } from './prices.ts';
import { zoneAskedAbout } from './zone-asked-about.ts';

const texts = defineTexts({
  en: {
    openings: { yes: 'Yes, parking', no: 'No, parking', plain: 'Parking' },
    freeUntil: (zone: string, moment: string) => `in ${zone} is free until ${moment}.`,
    freeForNow: (zone: string) => `in ${zone} is free until further notice.`,
    paidUntil: (zone: string, moment: string) => `in ${zone} is paid until ${moment}.`,
    thenFree: (moment: string) => `It is then free until ${moment}.`,
    alwaysPaid: (zone: string) => `in ${zone} is paid at all hours.`,
    freeOn: (zone: string, day: string) => `in ${zone} is free all day on ${day}.`,
    paidOn: (zone: string, day: string, hours: string) => `in ${zone} is paid on ${day}: ${hours}.`,
    whichDay:
      'I cannot look up a holiday by its name. Ask about today, tomorrow or a day of this week, and I will count any holiday that has been announced.',
  },
  ar: {
    openings: { yes: 'نعم، الوقوف', no: 'لا، الوقوف', plain: 'الوقوف' },
    freeUntil: (zone, moment) => `في ${zone} مجاني حتى ${moment}.`,
    freeForNow: (zone) => `في ${zone} مجاني حتى إشعار آخر.`,
    paidUntil: (zone, moment) => `في ${zone} برسوم حتى ${moment}.`,
    thenFree: (moment) => `ثم يصبح مجانيًا حتى ${moment}.`,
    alwaysPaid: (zone) => `في ${zone} برسوم على مدار الساعة.`,
    freeOn: (zone, day) => `في ${zone} مجاني طوال يوم ${day}.`,
    paidOn: (zone, day, hours) => `في ${zone} برسوم يوم ${day}: ${hours}.`,
    whichDay:
      'لا يمكنني البحث عن عطلة باسمها. اسألني عن اليوم أو الغد أو أحد أيام هذا الأسبوع، وسأراعي أي عطلة معلنة.',
  },
});

// prettier-ignore
const DAY_WORDS = ['monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday', 'sunday'] as const;

/** Those of the next seven days that the message names. */
function daysAskedAbout({ clock, mentions }: Asking): string[] {
  const week = WEEKDAYS.map((_day, ahead) => addDays(dubaiDate(clock.now()), ahead));
  return week.filter(
    (day, ahead) =>
      (ahead === 1 && mentions('tomorrow')) ||
      mentions(...DAY_WORDS.filter((word) => word.startsWith(weekdayOf(day)))),
  );
}

/** Peaks and events are joined to the hours around them. */
function paidHoursOn(tariff: Tariff, day: string): string[] {
  const parts: Span[] = [];
  for (const span of spansFrom(tariff, startOfDubaiDay(day), DAY_MINUTES)) {
    if (span.kind === 'free') continue;
    const last = parts.at(-1);
    if (last?.to === span.from) last.to = span.to;
    else parts.push(span);
  }
  return parts.map(({ from, to }) => `${timeOfDay(from)}–${timeOfDay(to)}`);
}

function describeHours(name: string, tariff: Tariff, days: string[], asking: Asking): string[] {
  const { clock, locale, format, mentions } = asking;
  const [t, now] = [texts[locale], clock.now()];
  const isYesOrNo =
    mentions('free') &&
    days.length < 2 &&
    !mentions('when', 'remaining', 'tonight', 'or', 'mustPay', 'otherMeasure');
  const say = (opening: keyof typeof t.openings, fact: string) =>
    `${t.openings[isYesOrNo ? opening : 'plain']} ${fact}`;

  if (days.length > 0)
    return days.map((day) => {
      const hours = format.list(paidHoursOn(tariff, day).map(format.code));
      return hours
        ? say('no', t.paidOn(name, format.date(day), hours))
        : say('yes', t.freeOn(name, format.date(day)));
    });

  if (isFreeAt(tariff, now)) {
    const paidFrom = nextPaidMinute(tariff, now);
    if (!paidFrom) return [say('yes', t.freeForNow(name))];
    // Before the day's paid hours begin, a "yes" could earn someone a fine.
    const lastsToday = dubaiDate(paidFrom) > dubaiDate(now);
    return [say(lastsToday ? 'yes' : 'plain', t.freeUntil(name, format.moment(paidFrom, now)))];
  }
  const freeFrom = firstMinute(tariff, now, ({ kind }) => kind === 'free');
  if (!freeFrom) return [say('no', t.alwaysPaid(name))];
  const paidAgain = nextPaidMinute(tariff, freeFrom);
  return [
    say('no', t.paidUntil(name, format.moment(freeFrom, now))),
    ...(paidAgain ? [t.thenFree(format.moment(paidAgain, now))] : []),
  ];
}

export async function describePaidHours(asking: Asking): Promise<string[]> {
  const { locale, mentions } = asking;
  const days = daysAskedAbout(asking);
  if (mentions('holiday') && !mentions('today') && days.length === 0)
    return [texts[locale].whichDay];
  const place = await zoneAskedAbout(asking);
  if (typeof place === 'string') return [place];
  // A permit that is in force now may not be on a later day.
  const cover = days.length > 0 ? [] : await describePermitCover(asking, place.zone.id);
  return [...cover, ...describeHours(place.name, place.tariff, days, asking)];
}
