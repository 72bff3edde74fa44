import { yupResolver } from '@hookform/resolvers/yup';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useForm } from 'react-hook-form';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Button, Card, goBack, Notice, Screen, useIfStillHere } from '../../ui/index.ts';
import { tollForm } from './forms.ts';
import { useLinkTollMutation } from './queries.ts';
import { texts } from './texts.ts';

export function LinkTollScreen() {
  const t = useTexts(texts);
  const ifStillHere = useIfStillHere();
  const [linkAccount, { error, isLoading }] = useLinkTollMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(tollForm(t)),
    defaultValues: { number: '', pin: '' },
  });

  const link = handleSubmit(async (body) => {
    if ((await linkAccount({ body })).data) ifStillHere(goBack);
  });

  return (
    <Screen
      title={t.kinds.toll.link}
      footer={
        <>
          <FailureNotice error={error} />
          <Button label={t.linkAccount} isBusy={isLoading} onPress={link} />
        </>
      }
    >
      <Card>
        <TextField control={control} name="number" label={t.tollNumber} inputMode="numeric" />
        <TextField
          control={control}
          name="pin"
          label={t.pin}
          inputMode="numeric"
          autoComplete="off"
          secureTextEntry
          onSubmit={link}
        />
      </Card>
      <Notice tone="primary" icon={ShieldCheck} text={t.pinHint} />
    </Screen>
  );
}
