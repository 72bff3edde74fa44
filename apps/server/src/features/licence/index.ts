import { HOUR_MS } from '@city/domain';
import { defineFeature } from '../../define-feature.ts';
import { ownRows } from '../../platform/database/owners.ts';
import { licenceAnswers } from './answers.ts';
import { refreshLicence, selectLicenceExpiry } from './licence-copy.ts';
import { listLicencePapers } from './paper.ts';
import { selectOpenRenewal } from './read-renewals.ts';
import { remindOfLicences } from './remind-of-licences.ts';
import { renewalProduct } from './renewal-product.ts';
import { routes } from './routes.ts';
import { renewals } from './send-renewal.ts';

export const licence = defineFeature({
  routes: [routes],
  deliveries: [renewals],
  schedules: [{ name: 'remind-of-licences', everyMs: HOUR_MS, run: remindOfLicences }],
  products: { licenceRenewal: renewalProduct },
  home: {
    licenceExpiry: { select: selectLicenceExpiry },
    openRenewalId: { select: selectOpenRenewal },
  },
  documents: { licence: listLicencePapers },
  registryCopies: [refreshLicence],
  answers: licenceAnswers,
  blocksDeletion: { renewal: selectOpenRenewal },
  personalData: { licence_renewals: { rows: ownRows }, licences: { rows: ownRows } },
});
