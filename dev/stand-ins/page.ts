import type { Locale } from '@city/domain';
import type { FastifyReply } from 'fastify';
import { html } from 'ghtml';

const NOTICE = {
  en: 'Stand-in for development. No real service, person or money is involved.',
  ar: 'نسخة بديلة للتطوير. لا توجد هنا خدمة حقيقية ولا أشخاص أو أموال حقيقية.',
};

const STYLE = `
  * { box-sizing: border-box }
  body { margin: 0; background: #eef0f3; color: #101b2b; font: 16px/1.45 system-ui, sans-serif }
  header { padding: 10px 20px; background: #fdf0d5; color: #6b4200; font-weight: 600; text-align: center }
  main { max-width: 860px; margin: auto; padding: 8px 20px 40px }
  section { margin-block: 16px; padding: 4px 20px 20px; border-radius: 16px; background: #fff; overflow-x: auto }
  form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; margin-block: 8px }
  form.stack { flex-direction: column; align-items: stretch }
  button, input, select { min-height: 48px; padding: 8px 16px; border: 1px solid #8591a3; border-radius: 12px; background: #fff; color: inherit; font: inherit }
  button { cursor: pointer; text-align: start }
  button.main, button[aria-pressed=true] { background: #0b3c6f; color: #fff; font-weight: 600 }
  small { display: block; color: #566173 }
  table { width: 100%; border-collapse: collapse }
  th, td { padding: 8px; border-bottom: 1px solid #e3e0d8; text-align: start }
`;

export function sendPage(
  reply: FastifyReply,
  title: string,
  content: string,
  locale: Locale = 'en',
) {
  // prettier-ignore
  return reply.type('text/html; charset=utf-8').send(html`<!doctype html>
    <html lang="${locale}" dir="${locale === 'ar' ? 'rtl' : 'ltr'}">
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <link rel="icon" href="data:," />
      <title>${title}</title>
      <style>!${STYLE}</style>
      <header>${NOTICE[locale]}</header>
      <main><h1>${title}</h1>!${content}</main>
    </html>`);
}

/** Every cell is escaped. */
export function table(headings: string[], rows: string[][]): string {
  if (rows.length === 0) return '<p>Nothing yet.</p>';
  const row = (cells: string[]) => `<tr>${cells.join('')}</tr>`;
  const head = row(headings.map((heading) => html`<th>${heading}</th>`));
  const body = rows.map((cells) => row(cells.map((cell) => html`<td dir="auto">${cell}</td>`)));
  return `<table>${head}${body.join('')}</table>`;
}

/** A row of buttons, each of which posts its value as `name`. */
export function choices(
  action: string,
  name: string,
  labels: Record<string, string>,
  current?: string,
): string {
  const buttons = Object.entries(labels).map(
    ([value, label]) =>
      html`<button name="${name}" value="${value}" aria-pressed="${value === current}">
        ${label}
      </button>`,
  );
  return html`<form method="post" action="${action}">!${buttons}</form>`;
}

/** Route options that accept only what `choices` offered. */
export const accepting = (name: string, labels: Record<string, unknown>) => ({
  schema: {
    body: {
      type: 'object',
      required: [name],
      properties: { [name]: { enum: Object.keys(labels) } },
    },
  },
});
