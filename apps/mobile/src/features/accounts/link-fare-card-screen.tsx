import { isTagId, normaliseCode } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { FailureNotice, useFailureText } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Button, Card, goBack, Screen, Text, useIfStillHere } from '../../ui/index.ts';
import { fareCardForm } from './forms.ts';
import { useLinkFareCardMutation } from './queries.ts';
import { CardPicture, TapButton } from './tap-parts.tsx';
import { texts } from './texts.ts';
import { useHasNfc, useTap } from './use-tap.ts';

export function LinkFareCardScreen() {
  const t = useTexts(texts);
  const explain = useFailureText();
  const hasNfc = useHasNfc();
  const ifStillHere = useIfStillHere();
  const [linkCard, { error, isLoading }] = useLinkFareCardMutation();
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(fareCardForm(explain({ code: 'invalidTagId' }))),
    defaultValues: { tagId: '' },
  });
  const typed = useWatch({ control, name: 'tagId' });
  const tap = useTap((tagId) => setValue('tagId', tagId, { shouldValidate: true }));

  const link = handleSubmit(async (body) => {
    if ((await linkCard({ body })).data) ifStillHere(goBack);
  });

  return (
    <Screen
      title={t.kinds.fareCard.link}
      footer={
        <>
          <FailureNotice error={error} />
          <Button label={t.linkCard} isBusy={isLoading} onPress={link} />
        </>
      }
    >
      <Card>
        <TextField
          control={control}
          name="tagId"
          label={t.tagId}
          inputMode="numeric"
          onSubmit={link}
        />
        <Text variant="caption">{t.tagIdHint}</Text>
        {hasNfc && <TapButton tap={tap} kind="secondary" label={t.readByTap} />}
      </Card>
      <CardPicture tagId={isTagId(typed) ? normaliseCode(typed) : undefined} />
    </Screen>
  );
}
