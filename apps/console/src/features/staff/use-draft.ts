import { recordOf } from '@city/domain';
import { useForm, type UseFormInput } from '@mantine/form';
import { useSessionStorage } from '@mantine/hooks';
import { useState } from 'react';
import { useMe } from './queries.ts';

/** What someone has typed about a record. In its tab, it outlasts a reload and an expired sign-in. */
export const useDraft = <Draft>(recordId: string, blank: Draft) =>
  useSessionStorage({
    key: `draft ${useMe()?.id} ${recordId}`,
    defaultValue: blank,
    getInitialValueInEffect: false,
  });

const isSame = (a: unknown, b: unknown) => JSON.stringify(a) === JSON.stringify(b);

/** Takes from `theirs` whatever `mine` left as it was, down to a row's cell where the shapes agree. */
function merge<T>(base: T, mine: T, theirs: T): T {
  if (isSame(mine, base)) return theirs;
  if (!(mine instanceof Object)) return mine;
  const keys = Object.keys(mine) as (keyof T)[];
  if (![base, theirs].every((other) => isSame(Object.keys(other ?? {}), keys))) return mine;
  const merged: T = structuredClone(mine);
  for (const key of keys) merged[key] = merge(base[key], mine[key], theirs[key]);
  return merged;
}

/**
 * Only edited fields are kept, with the record as it was when they were typed. The rest show
 * whatever a colleague has saved meanwhile.
 */
export function useDraftForm<Read, Values extends Record<string, unknown>>(
  recordId: string,
  record: Read,
  stored: Values,
  validate: NonNullable<UseFormInput<Values>['validate']>,
) {
  // What was read is frozen, and a form cannot set a field inside a frozen value.
  const saved = structuredClone(stored);
  type Draft = { read: Read; edits: object };
  const [draft, setDraft, discard] = useDraft<Draft | null>(`edits ${recordId}`, null);
  const [shown, setShown] = useState({ record, values: saved });
  const { read, edits } = draft ?? { read: shown.record, edits: {} };
  const keep = (next: Draft) => setDraft(Object.keys(next.edits).length > 0 ? next : null);

  const isEdited = ([name, value]: [string, unknown]) => !isSame(value, shown.values[name]);
  const form = useForm<Values>({
    initialValues: { ...saved, ...edits },
    validate,
    onValuesChange: (values) =>
      keep({ read, edits: Object.fromEntries(Object.entries(values).filter(isEdited)) }),
  });
  const readAgain = () => {
    const merged = merge(shown.values, form.values, saved);
    form.setValues(merged);
    setShown({ record, values: saved });
    keep({ read: record, edits: recordOf(Object.keys(edits), (name) => merged[name]) });
  };
  /** Shows the record as it is now around the edits, which still rest on what was read before. */
  const follow = () => {
    form.setValues({ ...saved, ...edits });
    setShown({ record, values: saved });
    setDraft(draft);
  };
  return { form, edits, discard, follow, read, readAgain };
}

export const forgetDrafts = () => sessionStorage.clear();
