import { defineTexts, englishPlural, formats } from '@city/domain';
import { effect } from '../../platform/edits.ts';

const zones = englishPlural({ one: '# zone', other: '# zones' });

export const repricedFrom = (day: string) =>
  defineTexts({
    en: (count: number) => `This reprices ${zones(count)} from ${formats.en.date(day)}.`,
    ar: (count) => `المناطق التي تتغير أسعارها من ${formats.ar.date(day)}: ${count}.`,
  });

export const EFFECTS = {
  repriced: effect(
    'This reprices # zone at once.',
    'This reprices # zones at once.',
    'المناطق التي تتغير أسعارها فورًا',
  ),
  leaveTariff: effect(
    '# zone stops following its named tariff, and that tariff’s holidays and events. Unless given hours, it keeps the tariff’s, peak rates included.',
    '# zones stop following their named tariff, and that tariff’s holidays and events. Unless given hours, they keep the tariff’s, peak rates included.',
    'المناطق التي تتوقف عن اتباع تعرفتها المسمّاة وعطلاتها وفعالياتها، وتحتفظ بساعاتها وأسعار ذروتها ما لم تُحدَّد غيرها',
  ),
  loseSchedule: effect(
    '# zone becomes paid around the clock, on holidays too.',
    '# zones become paid around the clock, on holidays too.',
    'المناطق التي تصبح مدفوعة على مدار الساعة وفي العطلات',
  ),
  unscheduledVersions: effect(
    '# version has no schedule, so it is paid around the clock, on holidays too.',
    '# versions have no schedule, so they are paid around the clock, on holidays too.',
    'إصدارات بلا جدول، فهي مدفوعة على مدار الساعة وفي العطلات',
  ),
  sessionsKeepPrice: effect(
    '# session already begun keeps its price.',
    '# sessions already begun keep their price.',
    'الجلسات السارية التي تحتفظ بسعرها',
  ),
  sessionsKeepTime: effect(
    '# running session keeps its paid time, but extending it may cost otherwise.',
    '# running sessions keep their paid time, but extending them may cost otherwise.',
    'الجلسات السارية التي تحتفظ بوقتها المدفوع وقد يتغير سعر تمديدها',
  ),
  laterVersions: effect(
    '# later version is already scheduled, and will replace these terms.',
    '# later versions are already scheduled, and will replace these terms.',
    'إصدارات لاحقة مجدولة ستحل محل هذه الشروط',
  ),
  sessionsRunOn: effect(
    '# running session goes on to its end, and cannot be extended.',
    '# running sessions go on to their end, and cannot be extended.',
    'الجلسات السارية التي تستمر حتى نهايتها دون تمديد',
  ),
  permits: effect(
    '# permit is for this zone.',
    '# permits are for this zone.',
    'التصاريح الصادرة لهذه المنطقة',
  ),
  applications: effect(
    '# application for it is waiting for a decision.',
    '# applications for it are waiting for a decision.',
    'الطلبات التي تنتظر قرارًا فيها',
  ),
  otherHours: effect(
    'It sets the paid hours of # zone.',
    'It sets the paid hours of # zones.',
    'المناطق التي تُحدَّد ساعات الدفع فيها',
  ),
  leftOut: effect(
    '# zone is left out: with no weekly schedule, it is paid at all hours.',
    '# zones are left out: with no weekly schedule, they are paid at all hours.',
    'مناطق مستثناة لأنها بلا جدول أسبوعي ومدفوعة على مدار الساعة',
  ),
  eventRate: effect(
    'It charges an event rate in # zone.',
    'It charges an event rate in # zones.',
    'المناطق التي تُطبَّق فيها تعرفة الفعالية',
  ),
  backToUsual: effect(
    '# zone goes back to its usual hours and rates.',
    '# zones go back to their usual hours and rates.',
    'المناطق التي تعود إلى ساعاتها وأسعارها المعتادة',
  ),
};
