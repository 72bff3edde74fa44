import {
  defineTexts,
  linkTo,
  localise,
  PERMIT_RENEWAL_DAYS,
  PERMIT_STATUS_NAMES,
  PERMIT_STATUS_TONES,
  plateName,
  TRANSACTION_KIND_NAMES,
  type PermitStatus,
} from '@city/domain';
import { sql } from 'kysely';
import { latestBefore } from '../../platform/database/pages.ts';
import { unlessMissing } from '../../platform/refusal.ts';
import { factLine, helpAnswer, type RecordReader, type TimelineSource } from '../help/index.ts';
import { plateOfVehicle } from '../vehicles/index.ts';
import { readPermit } from './read-permits.ts';

// Agents read all of this, so none of it may tell one type of permit from another.

const titleOf = (reference: string | null) =>
  factLine((locale, { code }) => [
    TRANSACTION_KIND_NAMES.permit[locale],
    reference && code(reference),
  ]);

const status = defineTexts({
  en: (name: string) => `The permit’s status: ${name}.`,
  ar: (name) => `حالة التصريح: ${name}.`,
});

const renewing = helpAnswer(linkTo('/permits'), {
  en: (_fees, { days }) => ({
    question: 'How do I get or renew a parking permit?',
    answer: `Apply in the app, and we tell you when an officer has decided. You can renew in a permit’s last ${days(PERMIT_RENEWAL_DAYS)}.`,
    action: 'Open my permits',
  }),
  ar: (_fees, { days }) => ({
    question: 'كيف أحصل على تصريح وقوف أو أجدده؟',
    answer: `قدّم الطلب في التطبيق وسنبلغك بقرار الموظف. يمكنك التجديد خلال آخر ${days(PERMIT_RENEWAL_DAYS)} من التصريح.`,
    action: 'فتح تصاريحي',
  }),
});

const explainPermit: RecordReader = async ({ db, clock }, key) => {
  const permit = await unlessMissing(readPermit(db, key, clock.now()));
  return (
    permit && {
      title: titleOf(permit.reference),
      link: linkTo('/permits/:id', { id: permit.id }),
      findings: [localise((locale) => status[locale](PERMIT_STATUS_NAMES[permit.status][locale]))],
    }
  );
};

const permitEvents: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyVehicleId }, page) {
    const steps = await db
      .selectFrom('permits')
      .innerJoin('cases', 'cases.id', 'permits.id')
      .innerJoin('case_steps as step', 'case_id', 'permits.id')
      .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
      .select((eb) => [
        'at',
        'reference',
        plateOfVehicle.as('plate'),
        eb.ref('step.status').$castTo<PermitStatus>().as('status'),
      ])
      .where('vehicle_id', '=', anyVehicleId)
      .$call(latestBefore(sql`at`, page))
      .execute();
    return steps.map((step) => ({
      at: step.at,
      title: titleOf(step.reference),
      detail: localise((locale) => plateName(step.plate, locale)),
      standing: { name: PERMIT_STATUS_NAMES[step.status], tone: PERMIT_STATUS_TONES[step.status] },
    }));
  },
};

export const support = {
  helpAnswers: [renewing],
  helpRecords: [explainPermit],
  timelines: [permitEvents],
  confidential: [{ product: 'permit' as const, linkPrefix: linkTo('/permits') }],
};
