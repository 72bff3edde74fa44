import type { HelpAnswer } from '@city/contract';
import {
  defineTexts,
  EMERGENCY_NUMBER,
  formats,
  isArabic,
  keysOf,
  type Action,
  type Fees,
  type HelpTopic,
  type Locale,
} from '@city/domain';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import { readFees } from '../fees/index.ts';
import type { ChatAssistant, Question, Reply } from './chat-assistant.ts';
import { understand, type Understanding } from './matcher/understand.ts';
import type { AssistantParts } from './parts.ts';

const texts = defineTexts({
  en: {
    hello: 'Hello.',
    welcome: 'You are welcome.',
    allRight: 'All right. Nothing has been changed or paid.',
    abilities:
      'I can help with parking, permits, fines, your licence and registration, vehicle tests, nol, Salik, documents and reports.',
    emergency: `Call ${EMERGENCY_NUMBER} now for the police or an ambulance. Nobody is alerted by this chat.`,
    whichAmount: 'Which amount do you mean?',
    whichDuration: 'For how long?',
    unknownPrice:
      'I do not know toll charges or public transport fares. I can tell you your Salik and nol balances, or start a recharge.',
    unsure: 'Which of these do you mean?',
    notOurs: 'That is not one of this app’s services.',
    notUnderstood: 'I could not match that to one of our services.',
    helpline: (number: string) => `To speak to a person, call ${number}.`,
  },
  ar: {
    hello: 'أهلًا بك.',
    welcome: 'على الرحب والسعة.',
    allRight: 'حسنًا. لم يتغير شيء ولم يُدفع أي مبلغ.',
    abilities:
      'يمكنني مساعدتك في المواقف والتصاريح والمخالفات والرخصة والملكية وفحص المركبات ونول وسالك والمستندات والبلاغات.',
    emergency: `اتصل بالرقم ${EMERGENCY_NUMBER} الآن لطلب الشرطة أو الإسعاف. هذه المحادثة لا تُبلغ أي جهة.`,
    whichAmount: 'أيّ مبلغ تقصد؟',
    whichDuration: 'أيّ مدة تقصد؟',
    unknownPrice:
      'لا أعرف رسوم العبور ولا أجرة المواصلات العامة. يمكنني إخبارك برصيد سالك ونول أو بدء تعبئتهما.',
    unsure: 'أيّ هذه الخدمات تقصد؟',
    notOurs: 'هذه ليست من خدمات هذا التطبيق.',
    notUnderstood: 'لم أجد بين خدماتنا ما يطابق طلبك.',
    helpline: (number) => `للتحدث إلى موظف اتصل بالرقم ${number}.`,
  },
});

interface Sources extends Context, AssistantParts {
  registry: Registry;
  helpAnswers: Record<HelpTopic, (fees: Fees) => HelpAnswer>;
}

async function situationsOf(sources: Sources, userId: string) {
  const names = keysOf(sources.situations);
  const holds = await Promise.all(names.map((name) => sources.situations[name](sources, userId)));
  return names.filter((_name, index) => holds[index]);
}

function askWhich(choices: Action[], locale: Locale): Reply {
  const t = texts[locale];
  const [first, second] = choices;
  const ofSize = first?.params.amount ? t.whichAmount : t.whichDuration;
  return { text: first?.name === second?.name ? ofSize : t.unsure, choices };
}

function replyWithoutAction(
  { settings }: Sources,
  { locale, previous }: Question,
  { mentions }: Understanding,
): Reply {
  const t = texts[locale];
  if (
    mentions('toll', 'tollGate', 'transit', 'fareCard') &&
    mentions('cost', 'howMuch', 'free', 'paidHours')
  )
    return { text: t.unknownPrice };
  if (mentions('refusal')) return { text: t.allRight };
  if (!mentions('foreign')) {
    if (mentions('thanks')) return { text: t.welcome };
    if (mentions('greeting', 'abilities')) return { text: `${t.hello} ${t.abilities}` };
  }
  const verdict = mentions('foreign') ? t.notOurs : t.notUnderstood;
  const helpline = t.helpline(formats[locale].code(settings.HELPLINE_NUMBER));
  return { text: `${verdict} ${previous?.reply.isMiss ? helpline : t.abilities}`, isMiss: true };
}

async function replyTo(
  sources: Sources,
  question: Question,
  understanding: Understanding,
): Promise<Reply> {
  const { userId, locale } = question;
  const [action, another] = understanding.actions;
  if (!action) return replyWithoutAction(sources, question, understanding);
  if (another) return askWhich(understanding.actions, locale);

  const answer = sources.answers[action.name];
  if (typeof answer !== 'function') return { text: answer[locale], action };
  const lines = await answer({
    ...sources,
    ...understanding,
    userId,
    locale,
    format: formats[locale],
    params: action.params,
    helpOn: async (topic) => sources.helpAnswers[topic](await readFees(sources.db)).answer[locale],
  });
  return { text: lines.join('\n'), action };
}

export function createRuleAssistant(sources: Sources): ChatAssistant {
  return {
    async reply(question) {
      const { userId, message, previous } = question;
      const locale = isArabic(message) ? 'ar' : question.locale;
      const understanding = understand(
        message,
        previous?.message,
        await situationsOf(sources, userId),
      );
      // Without waiting for any service's answer, which may need the registry.
      if (understanding.isEmergency)
        return { text: texts[locale].emergency, action: understanding.actions[0] };
      return replyTo(sources, { ...question, locale }, understanding);
    },
  };
}
