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

const differences = (values: object, base: Record<string, unknown>) =>
  Object.fromEntries(Object.entries(values).filter(([name, value]) => !isSame(value, base[name])));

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
 * A draft keeps the record that it began from and that record's values, so that it can tell its own
 * edits from what a colleague has saved meanwhile, after a reload too.
 */
export function useDraftForm<Read, Values extends Record<string, unknown>>(
  recordId: string,
  record: Read,
  stored: Values,
  validate: NonNullable<UseFormInput<Values>['validate']>,
) {
  // What was read is frozen, and a form cannot set a field inside a frozen value.
  const saved = structuredClone(stored);
  type Draft = { read: Read; base: Values; edits: object };
  const [kept, setKept, discard] = useDraft<Draft | null>(`form ${recordId}`, null);
  const [unedited, setUnedited] = useState<Draft>({ read: record, base: saved, edits: {} });
  const { read, base, edits } = kept ?? unedited;
  const keep = (draft: Draft) => setKept(Object.keys(draft.edits).length > 0 ? draft : null);

  const form = useForm<Values>({
    initialValues: { ...base, ...edits },
    validate,
    onValuesChange: (values) => keep({ read, base, edits: differences(values, base) }),
  });
  const show = (draft: Draft) => {
    form.setValues({ ...draft.base, ...draft.edits });
    setUnedited({ ...draft, edits: {} });
    keep(draft);
  };
  /** Goes on from the record as it is now, and carries the edits over to these values of it. */
  const mergeInto = (values: Partial<Values>) => {
    const theirs = { ...base, ...structuredClone(values) };
    const merged = merge(base, form.getValues(), theirs);
    show({ read: record, base: theirs, edits: differences(merged, theirs) });
  };
  return {
    form,
    edits,
    discard,
    read,
    readAgain: () => mergeInto(saved),
    mergeInto,
    /** Makes an edit that gives the unedited fields other values. An edited one stays whole. */
    editAndRebase: (edit: Partial<Values>, values: Partial<Values>) =>
      show({ read, base: { ...base, ...structuredClone(values) }, edits: { ...edits, ...edit } }),
    /** Shows the record as it is now around the edits, which still rest on what was read before. */
    follow: (current: Read) => {
      show({ read: current, base: saved, edits });
      if (kept) keep({ ...kept, base: saved });
    },
  };
}

export const forgetDrafts = () => sessionStorage.clear();
