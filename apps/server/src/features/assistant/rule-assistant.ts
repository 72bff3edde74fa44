import { defineTexts, formats, isArabic } from '@city/domain';
import type { Registry } from '../../integrations/registry/index.ts';
import type { Context } from '../../platform/context.ts';
import type { ChatAssistant } from './chat-assistant.ts';
import { understand } from './matcher/understand.ts';
import type { AssistantParts } from './parts.ts';

const texts = defineTexts({
  en: {
    hello: 'Hello.',
    welcome: 'You are welcome.',
    allRight: 'All right. Nothing has been changed or paid.',
    abilities:
      'I can help with parking, permits, your licence, vehicle tests, nol, Salik, documents and reports.',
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
      'يمكنني مساعدتك في المواقف والتصاريح ورخصة القيادة وفحص المركبات ونول وسالك والمستندات والبلاغات.',
    unsure: 'أيّ هذه الخدمات تقصد؟',
    notOurs: 'هذه ليست من خدمات هذا التطبيق.',
    notUnderstood: 'لم أجد بين خدماتنا ما يطابق طلبك.',
    helpline: (number) => `للتحدث إلى موظف اتصل بالرقم ${number}.`,
  },
});

export function createRuleAssistant(
  sources: Context & AssistantParts & { registry: Registry },
): ChatAssistant {
  return {
    async reply({ userId, message, locale: appLocale, previous }) {
      const locale = isArabic(message) ? 'ar' : appLocale;
      const [t, format] = [texts[locale], formats[locale]];
      const { actions, mentions, isRoundedUp } = understand(message, previous?.message);
      const [action] = actions;

      if (actions.length > 1) return { text: t.unsure, choices: actions };
      if (action) {
        const answer = sources.answers[action.name];
        if (typeof answer !== 'function') return { text: answer[locale], action };
        const sentences = await answer({
          ...sources,
          userId,
          locale,
          format,
          mentions,
          isRoundedUp,
          params: action.params,
        });
        return { text: sentences.join('\n'), action };
      }

      const helpline = t.helpline(format.code(sources.settings.HELPLINE_NUMBER));
      if (mentions('human')) return { text: helpline };
      if (mentions('refusal')) return { text: t.allRight };
      if (!mentions('foreign')) {
        if (mentions('thanks')) return { text: t.welcome };
        if (mentions('greeting', 'help')) return { text: `${t.hello} ${t.abilities}` };
      }
      const verdict = mentions('foreign') ? t.notOurs : t.notUnderstood;
      return {
        text: `${verdict} ${previous?.reply.isMiss ? helpline : t.abilities}`,
        isMiss: true,
      };
    },
  };
}
