import { useSessionStorage } from '@mantine/hooks';
import { useMeQuery } from './queries.ts';

/** What someone has typed about a record. In its tab, it outlasts a reload and an expired sign-in. */
export const useDraft = (recordId: string) =>
  useSessionStorage({
    key: `draft ${useMeQuery().data?.id} ${recordId}`,
    defaultValue: '',
    getInitialValueInEffect: false,
  });

export const forgetDrafts = () => sessionStorage.clear();
