import type { Problem } from '@city/contract';
import { AxiosError, isAxiosError } from 'axios';

/** A refusal from the server, the lack of any answer, or a record that this release cannot show. */
export type Failure =
  | { [Code in Problem['code']]: Pick<Problem<Code>, 'code' | 'params'> }[Problem['code']]
  | { code: 'offline'; params: undefined }
  | { code: 'timedOut'; params: undefined }
  | { code: 'tooNew'; params: undefined };

const hasCode = (value: unknown): value is Failure =>
  typeof value === 'object' && value !== null && 'code' in value && !('message' in value);

export const isUnanswered = ({ code }: Failure) => code === 'offline' || code === 'timedOut';

/** Says nothing against the request, which is worth sending again. */
export const isTransient = (failure: Failure) =>
  isUnanswered(failure) || failure.code === 'serverFault' || failure.code === 'serviceUnavailable';

export function asFailure(error: unknown): Failure {
  if (isAxiosError(error) && !error.response) {
    return {
      code: error.code === AxiosError.ETIMEDOUT ? 'timedOut' : 'offline',
      params: undefined,
    };
  }
  const answer: unknown = isAxiosError(error) ? error.response?.data : error;
  return hasCode(answer) ? answer : { code: 'serverFault', params: undefined };
}
