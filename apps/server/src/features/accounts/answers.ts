import { ACCOUNT_KINDS, defineTexts, RECHARGE_FILS, type AccountKind } from '@city/domain';
import type { Answers, Asking } from '../assistant/index.ts';
import { selectAccounts } from './read-accounts.ts';

const texts = defineTexts({
  en: {
    balance: { fareCard: 'Your nol balance', toll: 'Your Salik balance' },
    asOf: (amount: string, moment: string) => `${amount}, as of ${moment}.`,
    notLinked: {
      fareCard: 'You have not linked a nol card yet.',
      toll: 'You have not linked a Salik account yet.',
    },
    unlinking: 'You can unlink a card or an account in Accounts. Its balance stays on it.',
    limits: (least: string, most: string, step: string) =>
      `You can recharge from ${least} to ${most}, in steps of ${step}.`,
    ready: (amount: string) => `I have filled in ${amount}. Nothing is charged until you pay.`,
    needs: {
      fareCard: 'For a nol card you need the card number, from its back.',
      toll: 'For Salik you need the account number and its PIN.',
    },
  },
  ar: {
    balance: { fareCard: 'رصيد بطاقة نول', toll: 'رصيد حساب سالك' },
    asOf: (amount, moment) => `${amount}، وآخر تحديث ${moment}.`,
    notLinked: { fareCard: 'لم تربط بطاقة نول بعد.', toll: 'لم تربط حساب سالك بعد.' },
    unlinking: 'يمكنك إلغاء ربط البطاقة أو الحساب من صفحة الحسابات، ويبقى الرصيد كما هو.',
    limits: (least, most, step) => `يمكنك التعبئة من ${least} إلى ${most}، بمضاعفات ${step}`,
    ready: (amount) => `جهّزت لك مبلغ ${amount}، ولن يُخصم شيء حتى تدفع.`,
    needs: {
      fareCard: 'لربط بطاقة نول تحتاج إلى رقمها.',
      toll: 'لربط سالك تحتاج إلى رقم الحساب ورقمه السري.',
    },
  },
});

async function balanceOf(
  kind: AccountKind,
  { db, clock, userId, locale, format }: Asking,
): Promise<string> {
  const t = texts[locale];
  const account = await selectAccounts(db, { userId }).where('kind', '=', kind).executeTakeFirst();
  if (!account) return t.notLinked[kind];
  return `${t.balance[kind]}: ${t.asOf(format.money(account.balanceFils), format.moment(account.balanceReadAt, clock.now()))}`;
}

const recharge = (kind: AccountKind) => async (asking: Asking) => {
  const {
    locale,
    params,
    format: { money },
  } = asking;
  const { min, max, step } = RECHARGE_FILS;
  const next = params.amount
    ? texts[locale].ready(money(params.amount * 100))
    : texts[locale].limits(money(min), money(max), money(step));
  const balance = await balanceOf(kind, asking);
  // Without an account, the screen has no amount to fill in.
  if (params.amount && balance === texts[locale].notLinked[kind]) return [balance];
  return params.amount || asking.mentions('limit', 'howMuch') ? [next, balance] : [balance, next];
};

/** The accounts that the message names, or both. */
const askedAbout = ({ mentions }: Asking) =>
  ACCOUNT_KINDS.filter((kind) => mentions(kind) || !mentions(...ACCOUNT_KINDS));

export const accountAnswers = {
  'fareCard.recharge': recharge('fareCard'),
  'toll.recharge': recharge('toll'),
  'account.link': (asking) => askedAbout(asking).map((kind) => texts[asking.locale].needs[kind]),

  async accounts(asking) {
    const balances = await Promise.all(askedAbout(asking).map((kind) => balanceOf(kind, asking)));
    return asking.mentions('remove', 'cancel')
      ? [texts[asking.locale].unlinking, ...balances]
      : balances;
  },
} satisfies Partial<Answers>;
