import { formats } from '@city/domain';
import { useLocale } from '../../i18n/index.ts';
import { asFailure } from '../failure.ts';
import type { Explanations } from './explanations.ts';
import { general } from './general.ts';
import { parking } from './parking.ts';
import { payments } from './payments.ts';
import { vehicles } from './vehicles.ts';

/** A refusal code without a text in both languages fails the type check here. */
const explanations: Explanations = {
  ...general,
  ...vehicles,
  ...parking,
  ...payments,
};

export function useFailureText() {
  const locale = useLocale();
  return (error: unknown): string => {
    const { code, params } = asFailure(error);
    // A newer server may know codes that this release does not.
    const text = (explanations[code] ?? explanations.serverFault)[locale];
    return typeof text === 'string' ? text : text(params as never, formats[locale]);
  };
}
