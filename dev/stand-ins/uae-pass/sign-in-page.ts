import { defineTexts, type Locale } from '@city/domain';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';
import { sendPage } from '../page.ts';
import type { Person } from '../people.ts';

const texts = defineTexts({
  en: {
    title: 'UAE PASS stand-in',
    prompt: 'Choose a made-up person to sign in as.',
    invent: 'A brand-new person',
    cancel: 'Cancel',
  },
  ar: {
    title: 'بديل الهوية الرقمية',
    prompt: 'اختر شخصية وهمية لتسجيل الدخول بها.',
    invent: 'شخص جديد تمامًا',
    cancel: 'إلغاء',
  },
});

export function sendSignInPage(reply: FastifyReply, people: Person[], locale: Locale) {
  const t = texts[locale];
  const buttons = people.map(
    ({ key, firstName, lastName, about }) =>
      html`<button name="person" value="${key}">
        ${firstName[locale]} ${lastName[locale]} <small>${about[locale]}</small>
      </button>`,
  );
  const content = html`<p>${t.prompt}</p>
    <form method="post" class="stack">
      <button name="person" value="new" class="main">${t.invent}</button>
      !${buttons}
      <button name="person" value="">${t.cancel}</button>
    </form>`;
  return sendPage(reply, t.title, content, locale);
}
