import { inOrderOfUse } from '@city/domain';
import { router } from 'expo-router';
import { Loaded, useRefetchOnRevisit } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Screen } from '../../ui/index.ts';
import { APPLY_LINK } from './links.ts';
import { NoPermits } from './no-permits.tsx';
import { PermitCard } from './permit-card.tsx';
import { usePermitsQuery } from './queries.ts';
import { texts } from './texts.ts';

export function PermitsScreen() {
  const t = useTexts(texts);
  const query = usePermitsQuery();
  useRefetchOnRevisit(query);
  const apply = <Button label={t.apply} onPress={() => router.navigate(APPLY_LINK)} />;
  return (
    <Screen title={t.permits} onRefresh={query.refetch} footer={query.data?.length ? apply : null}>
      <Loaded query={query}>
        {(permits) =>
          permits.length === 0 ? (
            <NoPermits />
          ) : (
            inOrderOfUse(permits).map((permit) => <PermitCard key={permit.id} permit={permit} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
