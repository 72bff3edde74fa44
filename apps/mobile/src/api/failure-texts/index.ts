import { explainFailure } from '@city/client';
import { useLocale } from '../../i18n/index.ts';
import { accounts } from './accounts.ts';
import type { Explanations } from './explanations.ts';
import { files } from './files.ts';
import { general } from './general.ts';
import { licence } from './licence.ts';
import { notifications } from './notifications.ts';
import { parking } from './parking.ts';
import { payments } from './payments.ts';
import { permits } from './permits.ts';
import { vehicleTests } from './vehicle-tests.ts';
import { reports } from './reports.ts';
import { vehicles } from './vehicles.ts';

/** A refusal code without a text in both languages fails the type check here. */
const explanations: Explanations = {
  ...general,
  ...vehicles,
  ...parking,
  ...payments,
  ...permits,
  ...reports,
  ...accounts,
  ...licence,
  ...vehicleTests,
  ...notifications,
  ...files,
};

export function useFailureText() {
  const locale = useLocale();
  return (error: unknown) => explainFailure(explanations, error, locale);
}
