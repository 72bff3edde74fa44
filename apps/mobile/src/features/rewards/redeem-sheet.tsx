import { formatAccountNumber, linkTo } from '@city/domain';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, Fact, RowGroup, Sheet, Text, useIfStillHere } from '../../ui/index.ts';
import { useRedeemMutation } from './queries.ts';
import { rewardTexts } from './reward-texts.ts';
import { texts } from './texts.ts';

export interface Reward {
  points: number;
  creditFils: number;
}

interface Props {
  reward: Reward;
  cardNumber: string;
  onClose: () => void;
}

/** One key serves for as long as it is open, so a second tap after a lost reply spends nothing more. */
export function RedeemSheet({ reward: { points, creditFils }, cardNumber, onClose }: Props) {
  const t = useTexts(rewardTexts);
  const general = useTexts(texts);
  const { code, money } = useFormat();
  const [idempotencyKey] = useState(randomUUID);
  const ifStillHere = useIfStillHere();
  const [redeem, { error, isLoading }] = useRedeemMutation();

  const confirm = async () => {
    const { data: load } = await redeem({ body: { idempotencyKey, points, creditFils } });
    if (!load) return;
    onClose();
    ifStillHere(() => router.navigate(linkTo('/accounts/loads/:id', { id: load.id })));
  };

  return (
    <Sheet title={t.question} onClose={onClose} isBusy={isLoading}>
      <RowGroup>
        <Fact label={t.spend} value={general.points(points)} />
        <Fact label={t.get} value={money(creditFils)} />
        <Fact label={t.card} value={code(formatAccountNumber(cardNumber))} />
      </RowGroup>
      <Text variant="caption">{t.delivery}</Text>
      <FailureNotice error={error} />
      <Button label={t.confirm} isBusy={isLoading} onPress={confirm} />
    </Sheet>
  );
}
