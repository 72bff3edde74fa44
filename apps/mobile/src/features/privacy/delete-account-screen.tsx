import { SECOND_MS, type DeletionObstacle } from '@city/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { ConfirmRequestSheet } from '../../api/deferred.ts';
import { Loaded, useAppDispatch } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, ListRow, RowGroup, Screen, Section } from '../../ui/index.ts';
import { accountDeleted } from '../auth/index.ts';
import { useProfile } from '../profile/index.ts';
import { deletionTexts } from './deletion-texts.ts';
import { useDeleteAccountMutation, useDeletionQuery } from './queries.ts';

const PLACES: Record<DeletionObstacle, string> = {
  payment: '/history',
  recharge: '/accounts',
  renewal: '/licence',
  parking: '/parking/sessions',
  permit: '/permits',
  review: '/permits',
  test: '/vehicle-tests',
};

export function DeleteAccountScreen() {
  const t = useTexts(deletionTexts);
  // Most of what it waits for ends by itself.
  const query = useDeletionQuery(undefined, { pollingInterval: 10 * SECOND_MS });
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
                    {...t.obstacles[obstacle]}
                    onPress={() => router.navigate(PLACES[obstacle])}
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
    if ((await deleteAccount({ body: { userId } })).error) return;
    router.dismissTo('/');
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
