import type { Channels } from '@city/contract';
import { EMAIL_CODE_DIGITS, isEmail, normaliseCode, normaliseEmail } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { FailureNotice } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { TextField, textRule } from '../../ui/forms/index.ts';
import { Button, Card, LinkButton, Text } from '../../ui/index.ts';
import { channelTexts } from './channel-texts.ts';
import { useConfirmEmailMutation, useSendEmailCodeMutation } from './queries.ts';

/** With a `pendingEmail` it opens at the code, since the app may have closed while the mail was read. */
export function EmailForm({
  pendingEmail,
  expiredEmail,
}: Pick<Channels, 'pendingEmail' | 'expiredEmail'>) {
  const t = useTexts(channelTexts);
  const [send, { error, isLoading, isUninitialized }] = useSendEmailCodeMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ address: textRule(t.badAddress, isEmail) })),
    defaultValues: { address: pendingEmail ?? expiredEmail ?? '' },
  });
  // Kept here, since the server stops naming the address once its code has expired.
  const [sentTo, setSentTo] = useState(pendingEmail);
  if (sentTo) return <CodeForm address={sentTo} onRestart={() => setSentTo(null)} />;

  const submit = handleSubmit(async (body) => {
    if (!(await send({ body })).error) setSentTo(normaliseEmail(body.address));
  });
  return (
    <Card>
      <TextField
        control={control}
        name="address"
        label={t.address}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmit={submit}
      />
      <FailureNotice error={isUninitialized && expiredEmail ? { code: 'codeExpired' } : error} />
      <Button label={t.sendCode} isBusy={isLoading} onPress={submit} />
    </Card>
  );
}

const isCode = (typed: string) => normaliseCode(typed).length === EMAIL_CODE_DIGITS;

function CodeForm({ address, onRestart }: { address: string; onRestart: () => void }) {
  const t = useTexts(channelTexts);
  const format = useFormat();
  const [confirm, { error, isLoading, isSuccess }] = useConfirmEmailMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(object({ code: textRule(t.badCode, isCode) })),
    defaultValues: { code: '' },
  });
  const submit = handleSubmit((body) => confirm({ body }));
  return (
    <Card>
      <Text>{t.codeSent(format.code(address))}</Text>
      <TextField
        control={control}
        name="code"
        label={t.code}
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmit={submit}
      />
      <FailureNotice error={error} />
      <Button label={t.confirm} isBusy={isLoading || isSuccess} onPress={submit} />
      <LinkButton label={t.restart} onPress={onRestart} />
    </Card>
  );
}
