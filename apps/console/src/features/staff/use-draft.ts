import { useForm, type UseFormInput } from '@mantine/form';
import { useSessionStorage } from '@mantine/hooks';
import { useMeQuery } from './queries.ts';

/** What someone has typed about a record. In its tab, it outlasts a reload and an expired sign-in. */
export const useDraft = <Draft>(recordId: string, blank: Draft) =>
  useSessionStorage({
    key: `draft ${useMeQuery().data?.id} ${recordId}`,
    defaultValue: blank,
    getInitialValueInEffect: false,
  });

/** Only edited fields are kept, so the rest show whatever a colleague has saved meanwhile. */
export function useDraftForm<Values extends Record<string, unknown>>(
  recordId: string,
  saved: Values,
  validate: NonNullable<UseFormInput<Values>['validate']>,
) {
  const [edits, setEdits, discard] = useDraft<object>(`form ${recordId}`, {});
  const isEdited = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(saved[name]);
  const form = useForm<Values>({
    initialValues: { ...saved, ...edits },
    validate,
    onValuesChange: (values) =>
      setEdits(Object.fromEntries(Object.entries(values).filter(isEdited))),
  });
  return { form, edits, discard };
}

export const forgetDrafts = () => sessionStorage.clear();
