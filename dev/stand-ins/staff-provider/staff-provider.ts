import { html } from 'ghtml';
import type { Provider } from 'oidc-provider';
import { sendPage, table } from '../page.ts';
import type { StandIn, StandInContext } from '../stand-in.ts';
import { EMPLOYEES } from './employees.ts';

const PATH = 'staff-provider';
const CLIENT = { client_id: 'console', client_secret: 'staff-provider-development-secret' };

const chooser = () => {
  const buttons = EMPLOYEES.map(
    ({ key, name, email }) =>
      html`<button name="employee" value="${key}">${name} <small>${email}</small></button>`,
  );
  return html`<p>Choose a made-up employee to sign in as.</p>
    <form method="post" class="stack">
      !${buttons}
      <button name="employee" value="">Cancel</button>
    </form>`;
};

async function letIn(provider: Provider, accountId: string) {
  const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id });
  grant.addOIDCScope('openid email profile');
  return { login: { accountId }, consent: { grantId: await grant.save() } };
}

/** A certified OpenID Connect server, with a list of employees in place of a password. */
export function createStaffProvider({ consoleUrl }: StandInContext): StandIn {
  let issuer = '';
  let started: Promise<Provider> | undefined;
  // Loaded when first used, since most tests never sign in as staff.
  const start = () =>
    (started ??= import('./create-provider.ts').then(({ createProvider }) =>
      createProvider(issuer, { ...CLIENT, redirect_uris: [`${consoleUrl}/v1/staff/callback`] }),
    ));

  return {
    title: 'Staff sign-in',
    path: PATH,
    environment: (url) => ({
      STAFF_OIDC_ISSUER: (issuer = url),
      STAFF_OIDC_CLIENT_ID: CLIENT.client_id,
      STAFF_OIDC_CLIENT_SECRET: CLIENT.client_secret,
    }),

    routes(http) {
      http.get('/choose/:uid', (_, reply) => sendPage(reply, 'Staff sign-in stand-in', chooser()));

      http.post<{ Body: { employee: string } }>('/choose/:uid', async ({ raw, body }, reply) => {
        const provider = await start();
        const result = body.employee
          ? await letIn(provider, body.employee)
          : { error: 'access_denied' };
        return reply.redirect(await provider.interactionResult(raw, reply.raw, result), 303);
      });

      // The provider reads its own bodies and routes its own paths.
      http.register(async (scope) => {
        scope.removeAllContentTypeParsers();
        scope.addContentTypeParser('*', (_request, _body, done) => done(null));
        scope.all('/*', async ({ raw, url }, reply) => {
          const handle = (await start()).callback();
          Object.assign(raw, { originalUrl: url, url: url.slice(PATH.length + 1) });
          await handle(raw, reply.hijack().raw);
        });
      });
    },

    panel: () =>
      table(
        ['Employee', 'Address'],
        EMPLOYEES.map(({ name, email }) => [name, email]),
      ),
  };
}
