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
import { sql, type Expression } from 'kysely';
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

const movedTo = defineTexts({
  en: (plate: string) => `Moved to ${plate}`,
  ar: (plate) => `نُقل إلى ${plate}`,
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

/** The permit's vehicle just after a moment. */
const vehicleAfter = (moment: Expression<Date>) => sql<string>`coalesce((
  select vehicle_id from permit_former_vehicles later
  where later.permit_id = permits.id and later.until > ${moment} order by later.id limit 1), permits.vehicle_id)`;

const switchEvents: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyUserId, anyVehicleId }, page) {
    const switches = await db
      .selectFrom('permits')
      .innerJoin('cases', 'cases.id', 'permits.id')
      .innerJoin('permit_former_vehicles as turn', 'permit_id', 'permits.id')
      .innerJoin('vehicles', (join) => join.on('vehicles.id', '=', vehicleAfter(sql`turn.until`)))
      .select(['turn.until', 'reference', plateOfVehicle.as('plate')])
      .where('permits.user_id', '=', anyUserId)
      .where((eb) => eb('turn.vehicle_id', '=', anyVehicleId).or('vehicles.id', '=', anyVehicleId))
      .$call(latestBefore(sql`turn.until`, page))
      .execute();
    return switches.map(({ until, reference, plate }) => ({
      at: until,
      title: titleOf(reference),
      detail: localise((locale) => movedTo[locale](plateName(plate, locale))),
    }));
  },
};

const permitEvents: TimelineSource = {
  group: 'parking',
  async read({ db }, { anyUserId, anyVehicleId }, page) {
    const steps = await db
      .selectFrom('permits')
      .innerJoin('cases', 'cases.id', 'permits.id')
      .innerJoin('case_steps as step', 'case_id', 'permits.id')
      .innerJoin('vehicles', (join) => join.on('vehicles.id', '=', vehicleAfter(sql`step.at`)))
      .select((eb) => [
        'at',
        'reference',
        plateOfVehicle.as('plate'),
        eb.ref('step.status').$castTo<PermitStatus>().as('status'),
      ])
      .where('permits.user_id', '=', anyUserId)
      .where('vehicles.id', '=', anyVehicleId)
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
  helpAnswers: { permits: renewing },
  helpRecords: [explainPermit],
  timelines: [switchEvents, permitEvents],
  confidential: [{ kind: 'permit' as const, linkPrefix: linkTo('/permits') }],
};
