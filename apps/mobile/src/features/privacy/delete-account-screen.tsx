import { useParts } from '@city/client';
import { linkTo, SECOND_MS } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmRequestSheet, Loaded, useAppDispatch } from '../../api/index.ts';
import { useLocale, useTexts } from '../../i18n/index.ts';
import { Button, ListRow, RowGroup, Screen, Section } from '../../ui/index.ts';
import { accountDeleted, isAccountDeleted, useProfile } from '../auth/index.ts';
import { deletionTexts } from './deletion-texts.ts';
import type { PrivacyParts } from './parts.ts';
import { useDeleteAccountMutation, useDeletionQuery } from './queries.ts';

export function DeleteAccountScreen() {
  const t = useTexts(deletionTexts);
  // Most of what it waits for ends by itself.
  const query = useDeletionQuery(undefined, { pollingInterval: 10 * SECOND_MS });
  const locale = useLocale();
  const { deletionObstacles } = useParts<PrivacyParts>();
  const [isAsking, setIsAsking] = useState(false);
  return (
    <Screen
      title={t.title}
      onRefresh={query.refetch}
      footer={
        <Button
          kind="danger"
          label={t.delete}
          isDisabled={query.data?.obstacles.length !== 0}
          onPress={() => setIsAsking(true)}
        />
      }
    >
      <Loaded query={query}>
        {({ obstacles }) =>
          obstacles.length > 0 && (
            <Section title={t.waitsFor}>
              <RowGroup>
                {obstacles.map((obstacle) => (
                  <ListRow
                    key={obstacle}
                    {...deletionObstacles[obstacle][locale]}
                    onPress={() => router.navigate(deletionObstacles[obstacle].link)}
                  />
                ))}
              </RowGroup>
            </Section>
          )
        }
      </Loaded>
      <Section title={t.whatHappens}>
        <RowGroup>
          <ListRow {...t.deleted} />
          <ListRow {...t.kept} />
          <ListRow {...t.untouched} />
        </RowGroup>
      </Section>
      {isAsking && <LastQuestion onClose={() => setIsAsking(false)} />}
    </Screen>
  );
}

function LastQuestion({ onClose }: { onClose: () => void }) {
  const t = useTexts(deletionTexts);
  const dispatch = useAppDispatch();
  const userId = useProfile().id;
  const [deleteAccount, request] = useDeleteAccountMutation();

  const confirm = async () => {
    const { error } = await deleteAccount({ body: { userId } });
    // It may be only the reply that was lost.
    if (error && !(await dispatch(isAccountDeleted(userId)))) return;
    router.dismissTo(linkTo('/'));
    await dispatch(accountDeleted(userId));
  };

  return (
    <ConfirmRequestSheet
      title={t.question}
      consequence={t.consequence}
      confirm={{ label: t.deleteNow, onPress: confirm }}
      keepLabel={t.keep}
      request={request}
      onClose={onClose}
    />
  );
}
