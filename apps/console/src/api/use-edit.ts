import { asFailure, type Call, type Failure } from '@city/client';
import type { EditReview, InputOf, OutputOf, Route } from '@city/contract';
import { revisionOf } from '@city/domain';
import { useDebouncedValue } from '@mantine/hooks';
import { skipToken, type BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';
import { api, baseQuery, HELD_STILL } from './api.ts';
import { reread } from './reread.ts';

const TYPING_PAUSE_MS = 300;

/** What edits change. Only the open page's queries are read again, so all can be outdated. */
export const EDITED = ['zones', 'locations', 'fees', 'staff'] as const;

export const isConflict = (error: unknown) =>
  error !== undefined && asFailure(error).code === 'recordChanged';

/** The record has changed or gone, so the list that it was opened from is out of date. */
const OUTDATED_CODES: Failure['code'][] = ['recordChanged', 'notFound', 'zoneNotFound'];

/**
 * A refusal for being out of date is held back until the lists have been read again, so that whoever
 * is offered a colleague's version can go on from it. If they cannot be read, that is the failure.
 */
async function sendEdit(call: Call, context: BaseQueryApi) {
  const { data, error } = await baseQuery(call, context, {});
  if (!error) return { data: data as EditReview };
  const failure = OUTDATED_CODES.includes(error.code) ? await reread(EDITED) : undefined;
  return { error: failure ?? error };
}

const editApi = api.enhanceEndpoints({ addTagTypes: EDITED }).injectEndpoints({
  endpoints: (build) => ({
    reviewEdit: build.query<EditReview, Call>({ queryFn: sendEdit }),
    saveEdit: build.mutation<EditReview, Call>({
      queryFn: sendEdit,
      invalidatesTags: (review) => (review ? [...EDITED, 'me'] : []),
    }),
  }),
});

const { reviewEdit } = editApi.endpoints;

export type EditRoute = { [R in Route]: OutputOf<R> extends EditReview ? R : never }[Route];
export type EditInput<R extends EditRoute> = Omit<InputOf<R>, 'query'>;

/** A record as someone saw it when they began to edit. */
interface Reading<T> {
  read: T;
  /** Goes on from the record as it is now. */
  readAgain: () => void;
}

export function useReading<T>(record: T): Reading<T> {
  const [read, setRead] = useState(record);
  return { read, readAgain: () => setRead(record) };
}

/**
 * Asks whom an edit would affect as it is typed, and saves only once that has been shown. Both are
 * refused if the record has changed since it was read. Give no input while the form is incomplete.
 */
export function useEdit<R extends EditRoute>(
  route: R,
  input: EditInput<R> | undefined,
  { read, readAgain }: Reading<unknown>,
) {
  const revision = useMemo(() => revisionOf(read), [read]);
  const callOf = (isDryRun: boolean) => ({
    route,
    // A copy, since the store freezes what it is given, and the form goes on changing its values.
    input: { ...structuredClone(input), query: { isDryRun, revision } },
  });
  const typed = JSON.stringify(input);
  const [settled] = useDebouncedValue(typed, TYPING_PAUSE_MS);
  const isAsked = input !== undefined && typed === settled;
  const asked = isAsked ? callOf(true) : skipToken;
  const review = reviewEdit.useQueryState(asked);
  // The key keeps a save under way for someone who leaves the form and comes back.
  const fixedCacheKey = JSON.stringify([route, input && 'params' in input && input.params]);
  const [send, saving] = editApi.useSaveEditMutation({ fixedCacheKey });
  const [sent, setSent] = useState<string>();

  const wasSent = sent === JSON.stringify(callOf(false));
  const error = (isAsked ? review.error : undefined) ?? (wasSent ? saving.error : undefined);
  const hasConflict = isConflict(error);
  const effects = isAsked && !review.error ? review.currentData?.effects : undefined;
  // The request starts only after the render that first asks for it.
  const isReviewing = !isAsked || review.isUninitialized || review.isFetching;
  // A conflict describes the version that it offers, so it is read again whenever the lists are.
  const { refetch } = reviewEdit.useQuerySubscription(asked, hasConflict ? {} : HELD_STILL);

  return {
    effects,
    error,
    hasConflict,
    readAgain,
    isSaving: saving.isLoading,
    isBusy: saving.isLoading || (input !== undefined && isReviewing),
    /** Resolves to whether it was saved. */
    save: async () => {
      if (effects) {
        setSent(JSON.stringify(callOf(false)));
        return !(await send(callOf(false))).error;
      }
      if (isAsked) void refetch();
      return false;
    },
  };
}

export type Edit = ReturnType<typeof useEdit>;
