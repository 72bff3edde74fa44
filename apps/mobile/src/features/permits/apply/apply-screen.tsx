import { PERMIT_TYPES } from '@city/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { asFailure, Loaded } from '../../../api/index.ts';
import { useTexts } from '../../../i18n/index.ts';
import { Screen } from '../../../ui/index.ts';
import { NeedsEmiratesId } from '../../profile/index.ts';
import { ApplicationForm } from './application-form.tsx';
import { permitLink } from '../links.ts';
import { usePermitDraftQuery, usePermitOffersQuery } from '../queries.ts';
import { texts } from '../texts.ts';

/** Opens the draft that the link names, or else goes on with the one that was left unfinished. */
export function ApplyScreen() {
  const { apply } = useTexts(texts);
  const params = useLocalSearchParams<{ draft?: string; type?: string }>();
  // A link that asks for a type must not turn a draft of another type into it.
  const [draftType] = useState(PERMIT_TYPES.find((type) => type === params.type));
  const offers = usePermitOffersQuery({ query: { draftType } });
  const named = usePermitDraftQuery(params.draft ? { params: { id: params.draft } } : skipToken);
  const draft = params.draft ? named.currentData : offers.data?.draft;

  if (draft && draft.status !== 'draft') return <Redirect href={permitLink(draft.id)} />;
  if (offers.data && draft !== undefined) {
    return (
      <ApplicationForm
        key={params.draft}
        draft={draft}
        facts={offers.data}
        onCheckAgain={offers.refetch}
      />
    );
  }
  return (
    <Screen title={apply}>
      {asFailure(offers.error).code === 'emiratesIdRequired' ? (
        <NeedsEmiratesId />
      ) : (
        <Loaded<unknown> query={offers.data ? named : offers}>{() => null}</Loaded>
      )}
    </Screen>
  );
}
