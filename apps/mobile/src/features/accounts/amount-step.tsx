import type { LinkedAccount, Load, Order } from '@city/contract';
import { readRechargeAmount, suggestedRechargeFils, type LoadMethod } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useFailureText } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Card, Chips, Notice, RowGroup, Screen, useLinkParam } from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { PayButton, PaymentMethod, PurchaseAlert, useCheckout } from '../payments/index.ts';
import { BalanceFact } from './balances.tsx';
import { amountForm } from './forms.ts';
import { LoadAlert } from './load-alert.tsx';
import { AccountSummary, isRechargeOf } from './product-view.tsx';
import { TapSteps } from './tap-parts.tsx';
import { texts } from './texts.ts';

const USUAL_AMOUNTS = ['20', '50', '100', '200'];

interface Props {
  account: LinkedAccount;
  openLoads: Load[];
  method: LoadMethod;
}

function orderFor(
  { id: accountId, kind }: LinkedAccount,
  method: LoadMethod,
  amountFils: number,
): Order {
  return kind === 'toll'
    ? { product: 'tollRecharge', accountId, amountFils }
    : { product: 'fareCardRecharge', accountId, amountFils, method };
}

export function AmountStep({ account, openLoads, method }: Props) {
  const t = useTexts(texts);
  const [linkedAmount = String(suggestedRechargeFils(account) / 100), setLinkedAmount] =
    useLinkParam('amount');
  const explain = useFailureText();
  const { control, setValue, trigger } = useForm({
    resolver: yupResolver(amountForm(explain({ code: 'invalidRechargeAmount' }))),
    defaultValues: { amount: linkedAmount },
    mode: 'onChange',
  });
  // A link may suggest an amount that is not allowed.
  useEffect(() => void trigger(), [trigger]);
  const amount = useWatch({ control, name: 'amount' });
  useEffect(() => setLinkedAmount(amount), [amount, setLinkedAmount]);
  const amountFils = readRechargeAmount(amount);
  const checkout = useCheckout(amountFils ? orderFor(account, method, amountFils) : undefined);
  const waiting = (useHome()?.openPurchases ?? []).filter(
    ({ stage, item }) => stage === 'waiting' && isRechargeOf(account, item),
  );

  return (
    <Screen title={t.kinds[account.kind].recharge} footer={<PayButton checkout={checkout} />}>
      {method === 'tap' && <TapSteps current="amount" />}
      {waiting.map((purchase) => (
        <PurchaseAlert key={purchase.id} purchase={purchase} />
      ))}
      {openLoads.map((load) => (
        <LoadAlert key={load.id} load={load} />
      ))}
      <RowGroup>
        <AccountSummary item={account} />
        <BalanceFact account={account} />
      </RowGroup>
      <Card>
        <TextField
          control={control}
          name="amount"
          label={t.amount}
          inputMode="numeric"
          selectTextOnFocus
        />
        <Chips
          grid
          label={t.usualAmounts}
          options={USUAL_AMOUNTS}
          nameOf={String}
          value={USUAL_AMOUNTS.find((usual) => readRechargeAmount(usual) === amountFils)}
          onChange={(usual) => setValue('amount', usual, { shouldValidate: true })}
        />
      </Card>
      <PaymentMethod />
      {account.kind === 'fareCard' && method === 'number' && (
        <Notice tone="primary" text={t.byNumberHint} />
      )}
    </Screen>
  );
}
