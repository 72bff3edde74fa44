import { formats, type Format, type Locale, type Localised } from '@city/domain';
import { asFailure, type Failure } from './failure.ts';

/** What to tell a person about each way in which a request can fail. */
export type Explanations = {
  [F in Failure as F['code']]: Localised<
    string | ((params: F['params'], format: Format) => string)
  >;
};

export function explainFailure(
  explanations: Partial<Explanations> & Pick<Explanations, 'serverFault'>,
  error: unknown,
  locale: Locale,
): string {
  const { code, params } = asFailure(error);
  // A newer server may know codes that this release does not.
  const text = (explanations[code] ?? explanations.serverFault)[locale];
  return typeof text === 'string' ? text : text(params as never, formats[locale]);
}
