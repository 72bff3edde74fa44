import { useForm, type UseFormInput } from '@mantine/form';
import { useSessionStorage } from '@mantine/hooks';
import { useState } from 'react';
import { useMeQuery } from './queries.ts';

/** What someone has typed about a record. In its tab, it outlasts a reload and an expired sign-in. */
export const useDraft = <Draft>(recordId: string, blank: Draft) =>
  useSessionStorage({
    key: `draft ${useMeQuery().data?.id} ${recordId}`,
    defaultValue: blank,
    getInitialValueInEffect: false,
  });

/**
 * Only edited fields are kept, with the record as it was when they were typed. The rest show
 * whatever a colleague has saved meanwhile.
 */
export function useDraftForm<Read, Values extends Record<string, unknown>>(
  recordId: string,
  record: Read,
  saved: Values,
  validate: NonNullable<UseFormInput<Values>['validate']>,
) {
  type Draft = { read: Read; edits: object };
  const [draft, setDraft, discard] = useDraft<Draft | null>(`edits ${recordId}`, null);
  const [shown, setShown] = useState({ record, values: saved });
  const { read, edits } = draft ?? { read: shown.record, edits: {} };
  const keep = (next: Draft) => setDraft(Object.keys(next.edits).length > 0 ? next : null);

  const isEdited = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(shown.values[name]);
  const form = useForm<Values>({
    initialValues: { ...saved, ...edits },
    validate,
    onValuesChange: (values) =>
      keep({ read, edits: Object.fromEntries(Object.entries(values).filter(isEdited)) }),
  });
  const readAgain = () => {
    form.setValues({ ...saved, ...edits });
    setShown({ record, values: saved });
    keep({ read: record, edits });
  };
  return { form, edits, discard, read, readAgain };
}

export const forgetDrafts = () => sessionStorage.clear();
