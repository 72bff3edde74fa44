import type { Vehicle } from '@city/contract';
import {
  linkTo,
  plateKey,
  RENEWAL_CONDITIONS,
  unmetConditions,
  type RenewalCondition,
} from '@city/domain';
import { useFailureText, useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { useNextTest } from '../vehicle-tests/index.ts';
import { checklistTexts } from './checklist-texts.ts';
import { useRegistrationQuery } from './queries.ts';

export interface Step {
  title: string;
  detail?: string;
  /** A step that is done has none. With no link it is done elsewhere, and we can only ask again. */
  wayForward?: { label: string; link?: string };
}

/** The registry's conditions for renewing, and then paying. Empty unless renewal is open. */
export function useSteps(vehicle: Vehicle) {
  const t = useTexts(checklistTexts);
  const locale = useLocale();
  const { date, list, moment, money } = useFormat();
  const now = useNow();
  const explain = useFailureText();
  const query = useRegistrationQuery({ params: { id: vehicle.id } });
  const { readAt, renewal } = query.currentData?.registration ?? {};
  const checklist = renewal?.state === 'open' ? renewal : undefined;
  const test = useNextTest(checklist?.test === 'needed' ? vehicle.id : undefined);
  if (!checklist || !readAt) return { query, steps: [] };

  const appointment = test && list([moment(test.slot, now), test.centre.name[locale]]);
  const done: Record<RenewalCondition, Step> = {
    fines: { title: t.noFines, detail: t.checked(moment(readAt, now)) },
    insurance: {
      title: t.insured,
      detail: t.until(date(checklist.insuredUntil ?? checklist.newExpiry)),
    },
    test: { title: t.tests[checklist.test] },
  };
  const toDo: Record<RenewalCondition, Step> = {
    fines: {
      title: t.payFines,
      detail: money(checklist.finesFils),
      wayForward: { label: t.payFines, link: linkTo('/fines', { plate: plateKey(vehicle.plate) }) },
    },
    insurance: {
      title: t.insure,
      detail: explain({ code: 'insuranceRequired', params: { until: checklist.newExpiry } }),
      wayForward: { label: t.checkAgain },
    },
    test: {
      title: t.tests.needed,
      detail: appointment && (test.id ? t.booked : t.earliest)(appointment),
      wayForward: test?.id
        ? { label: t.showPass, link: linkTo('/vehicle-tests/:id', { id: test.id }) }
        : { label: t.bookTest, link: linkTo('/vehicle-tests/book', { vehicle: vehicle.id }) },
    },
  };
  const pay: Step = {
    title: t.pay(money(checklist.feeFils + checklist.lateFeeFils)),
    detail: t.payHint,
    wayForward: { label: t.chooseDelivery, link: linkTo('/registration', { vehicle: vehicle.id }) },
  };

  const unmet = unmetConditions(checklist);
  const conditions = RENEWAL_CONDITIONS.map((each) => (unmet.includes(each) ? toDo : done)[each]);
  return { query, steps: [...conditions, pay] };
}
