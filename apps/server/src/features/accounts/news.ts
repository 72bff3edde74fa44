import type { Load } from '@city/contract';
import {
  defineTexts,
  formats,
  localise,
  NEGATIVE_BALANCE_EFFECTS,
  type AccountKind,
} from '@city/domain';

const texts = defineTexts({
  en: {
    names: { fareCard: 'nol', toll: 'Salik' },
    confirmed: (name: string) => `${name} recharge confirmed`,
    arrived: {
      fareCard: (amount: string) =>
        `${amount} reaches your card when you next tap it at a gate or a machine.`,
      added: (amount: string) => `${amount} was added to your balance.`,
    },
    pointsBack: 'Your points are back',
    notCredited: (amount: string) => `${amount} could not be added to your nol card.`,
    low: (name: string) => `Your ${name} balance is low`,
    negative: (name: string) => `Your ${name} balance is below zero`,
    balance: (amount: string) => `It is ${amount}.`,
    beforeNextTrip: 'Recharge before your next trip.',
  },
  ar: {
    names: { fareCard: 'بطاقة نول', toll: 'حساب سالك' },
    confirmed: (name) => `تمت تعبئة ${name}`,
    arrived: {
      fareCard: (amount) => `يصل مبلغ ${amount} إلى بطاقتك عند تمريرها على بوابة أو جهاز تذاكر.`,
      added: (amount) => `أُضيف مبلغ ${amount} إلى رصيدك.`,
    },
    pointsBack: 'أعدنا إليك نقاطك',
    notCredited: (amount) => `تعذّرت إضافة ${amount} إلى بطاقة نول.`,
    low: (name) => `رصيد ${name} منخفض`,
    negative: (name) => `رصيد ${name} أقل من الصفر`,
    balance: (amount) => `الرصيد ${amount}.`,
    beforeNextTrip: 'عبّئه قبل رحلتك القادمة.',
  },
});

export type Arrival = Omit<Load, 'status'>;

export const arrivalNews = ({ kind, method, amountFils }: Arrival) =>
  localise((locale) => {
    const t = texts[locale];
    const tell = kind === 'fareCard' && method === 'number' ? t.arrived.fareCard : t.arrived.added;
    return { title: t.confirmed(t.names[kind]), body: tell(formats[locale].money(amountFils)) };
  });

export const pointsBackNews = ({ amountFils }: Arrival) =>
  localise((locale) => ({
    title: texts[locale].pointsBack,
    body: texts[locale].notCredited(formats[locale].money(amountFils)),
  }));

export const balanceNews = (kind: AccountKind, balanceFils: number) =>
  localise((locale) => {
    const t = texts[locale];
    const [titleOf, advice] =
      balanceFils < 0
        ? [t.negative, NEGATIVE_BALANCE_EFFECTS[kind][locale]]
        : [t.low, t.beforeNextTrip];
    return {
      title: titleOf(t.names[kind]),
      body: `${t.balance(formats[locale].money(balanceFils))} ${advice}`,
    };
  });
