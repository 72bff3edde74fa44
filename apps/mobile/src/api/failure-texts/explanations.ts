import type { Format, Localised } from '@city/domain';
import type { Failure } from '../failure.ts';

export type Explanations = {
  [F in Failure as F['code']]: Localised<
    string | ((params: F['params'], format: Format) => string)
  >;
};
