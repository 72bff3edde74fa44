import { formats, linkTo } from '@city/domain';
import { defineOutbox } from '../../platform/jobs/outbox.ts';
import { notify } from '../notifications/index.ts';
import type { RegistryContext } from '../registry/index.ts';
import { sendRenewal } from '../renewals/index.ts';
import { saveLicence } from './licence-copy.ts';

export const renewalOutbox = defineOutbox('licence-renewals', 'registry');

const renewed = (expiry: string) => ({
  en: { title: 'Your licence is renewed', body: `It is valid until ${formats.en.date(expiry)}.` },
  ar: { title: 'تم تجديد رخصتك', body: `الرخصة سارية حتى ${formats.ar.date(expiry)}.` },
});

export const renewals = renewalOutbox.deliverBy((context: RegistryContext, key) => {
  const { id, userId } = key;
  return sendRenewal(context, key, {
    table: 'licence_renewals',
    send: (request) => context.registry.renewLicence(id, request),
    void: () => context.registry.voidLicenceRenewal(id),
    newExpiryOf: ({ licence }) => licence.expiry,
    async confirm(tx, { licence }, now) {
      await saveLicence(tx, userId, licence, now);
      const link = linkTo('/licence/renewals/:id', { id });
      await notify(tx, { userId, now, link, text: renewed(licence.expiry) });
    },
  });
});
