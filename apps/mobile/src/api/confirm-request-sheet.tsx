import type { ComponentProps } from 'react';
import { ConfirmSheet } from '../ui/index.ts';
import { FailureNotice } from './failure-notice.tsx';

interface Props extends Omit<ComponentProps<typeof ConfirmSheet>, 'isBusy' | 'children'> {
  request: { error?: unknown; isLoading: boolean; isSuccess: boolean };
}

/** Asks before a request. It stays busy after success, so that no second tap beats the refresh. */
export function ConfirmRequestSheet({ request, ...sheet }: Props) {
  return (
    <ConfirmSheet {...sheet} isBusy={request.isLoading || request.isSuccess}>
      <FailureNotice error={request.error} />
    </ConfirmSheet>
  );
}
