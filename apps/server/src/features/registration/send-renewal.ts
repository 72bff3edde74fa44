import type { Registration } from '@city/contract';
import { formats, linkTo, plateText } from '@city/domain';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { notify } from '../notifications/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { sendRenewal } from '../renewals/index.ts';
import { saveChecklists } from './checklist-copy.ts';
import { readRegistrationRenewal } from './read-renewals.ts';

export const renewalOutbox = defineOutbox('registration-renewals', 'registry');

const { en, ar } = formats;

const renewed = ({ plate, expiry }: Registration) => ({
  en: {
    title: 'Your registration is renewed',
    body: `${plateText(plate)} is registered until ${en.date(expiry)}.`,
  },
  ar: {
    title: 'تم تجديد ملكية مركبتك',
    body: `ملكية المركبة ${ar.code(plateText(plate))} سارية حتى ${ar.date(expiry)}.`,
  },
});

export const renewals = renewalOutbox.deliverBy(async (context: RegistryContext, key) => {
  const { id, userId } = key;
  const { plate } = await readRegistrationRenewal(context.db, key);
  return sendRenewal(context, key, {
    table: 'registration_renewals',
    send: (request) => context.registry.renewRegistration(id, { ...request, plate }),
    void: () => context.registry.voidRegistrationRenewal(id),
    newExpiryOf: ({ registration }) => registration.expiry,
    async confirm(tx, { registration }, now) {
      await saveChecklists(tx, userId, [registration], now);
      const link = linkTo('/registration/renewals/:id', { id });
      await notify(tx, { userId, now, link, text: renewed(registration) });
    },
  });
});
