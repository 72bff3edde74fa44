import type { Fine } from '@city/contract';
import { useLocalSearchParams } from 'expo-router';
import { Loaded, useRefetchOnChange, useRefetchOnRevisit } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { Button, DeadLink, Skeleton } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { PayButton, RefusedNotice, useCheckout } from '../payments/index.ts';
import { orderFor } from './product-view.tsx';
import { useFinesQuery } from './queries.ts';

/** The user's fines, read again whenever Home learns that they have changed. */
export function useFines() {
  const query = useFinesQuery();
  useRefetchOnRevisit(query);
  useRefetchOnChange(JSON.stringify(useHome()?.unpaidFines), query);
  return query;
}

/** The fine that the screen's link names, and what to draw while there is none. */
export function useLinkedFine() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useFines();
  return {
    query,
    fine: query.data?.fines.find((fine) => fine.id === id),
    absence: (
      <Loaded query={query}>{() => (query.isFetching ? <Skeleton /> : <DeadLink />)}</Loaded>
    ),
  };
}

/** The footer that pays these fines in one charge. Give no list where there is none to choose. */
export function usePayFooter(
  fines: Fine[] | undefined,
  { data, refetch, isFetching }: ReturnType<typeof useFines>,
) {
  const common = useTexts(commonTexts);
  const [first, ...more] = fines && !data?.savedAt ? fines.map(orderFor) : [];
  const checkout = useCheckout(first, ...more);
  const notice = checkout.refusedOrder && <RefusedNotice />;
  if (!fines) return notice;
  const refresh = {
    label: common.tryAgain,
    onPress: () => Promise.all([refetch(), checkout.priceAgain()]),
  };
  return (
    <>
      {notice}
      {data?.savedAt ? (
        <Button label={common.tryAgain} onPress={refetch} isBusy={isFetching} />
      ) : (
        <PayButton checkout={checkout} wayOn={checkout.failure && refresh} />
      )}
    </>
  );
}
