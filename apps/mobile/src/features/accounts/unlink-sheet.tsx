import type { LinkedAccount } from '@city/contract';
import { linkTo } from '@city/domain';
import { router } from 'expo-router';
import { ConfirmRequestSheet, useFailureText } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Sheet, Text } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { loadLink } from './kinds.ts';
import { isRechargeOf } from './product-view.tsx';
import { useUnlinkAccountMutation } from './queries.ts';
import { texts } from './texts.ts';

/** The screen of a recharge that is being paid for, or has yet to arrive. */
function useRechargeUnderWay(account: LinkedAccount) {
  const { openLoads = [], openPurchases = [] } = useHome() ?? {};
  const load = openLoads.find(({ kind }) => kind === account.kind);
  const purchase = openPurchases.find(
    ({ stage, item }) => stage === 'waiting' && isRechargeOf(account, item),
  );
  return load ? loadLink(load.id) : purchase && linkTo('/payments/:id', { id: purchase.id });
}

export function UnlinkSheet({ account, onClose }: { account: LinkedAccount; onClose: () => void }) {
  const t = useTexts(texts);
  const words = t.kinds[account.kind];
  const explain = useFailureText();
  const [unlink, request] = useUnlinkAccountMutation();
  const rechargeLink = useRechargeUnderWay(account);

  if (rechargeLink) {
    const open = () => {
      onClose();
      router.navigate(rechargeLink);
    };
    return (
      <Sheet title={words.unlink} onClose={onClose}>
        <Text>{explain({ code: 'loadPending' })}</Text>
        <Button label={t.seeRecharge} onPress={open} />
      </Sheet>
    );
  }
  return (
    <ConfirmRequestSheet
      title={words.unlink}
      consequence={words.unlinkConsequence}
      confirm={{ label: t.unlink, onPress: () => unlink({ params: { id: account.id } }) }}
      keepLabel={t.keepLinked}
      request={request}
      onClose={onClose}
    />
  );
}
