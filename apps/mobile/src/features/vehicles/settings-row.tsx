import type { Vehicle } from '@city/contract';
import { yupResolver } from '@hookform/resolvers/yup';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ConfirmRequestSheet, FailureNotice } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { TextField } from '../../ui/forms/index.ts';
import { Button, Card, goBack, IconTile, ListRow, Sheet, useIfStillHere } from '../../ui/index.ts';
import { nicknameForm } from './forms.ts';
import { useRemoveVehicleMutation, useUpdateVehicleMutation } from './queries.ts';
import { texts } from './texts.ts';

/** It holds the form, so that closing the sheet keeps what was typed. */
export function SettingsRow({ vehicle }: { vehicle: Vehicle }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const params = { id: vehicle.id };
  const [sheet, setSheet] = useState<'settings' | 'removal'>();
  const close = () => setSheet(undefined);
  const [update, { error, isLoading }] = useUpdateVehicleMutation();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(nicknameForm(t)),
    defaultValues: { nickname: vehicle.nickname ?? '' },
  });
  const save = handleSubmit(async (body) => {
    if ((await update({ params, body })).data) close();
  });

  return (
    <>
      <ListRow
        leading={<IconTile of={Pencil} />}
        title={t.settings}
        onPress={() => setSheet('settings')}
      />
      {sheet === 'settings' && (
        <Sheet title={t.settings} onClose={close}>
          <Card>
            <TextField control={control} name="nickname" label={t.nickname} onSubmit={save} />
          </Card>
          <FailureNotice error={error} />
          <Button label={common.save} onPress={save} isBusy={isLoading} />
          {!vehicle.isDefault && (
            <Button
              kind="secondary"
              label={t.makeDefault}
              onPress={() => update({ params, body: { isDefault: true } })}
            />
          )}
          <Button kind="quietDanger" label={t.remove} onPress={() => setSheet('removal')} />
        </Sheet>
      )}
      {sheet === 'removal' && <RemovalSheet id={vehicle.id} onClose={close} />}
    </>
  );
}

function RemovalSheet({ id, onClose }: { id: string; onClose: () => void }) {
  const t = useTexts(texts);
  const ifStillHere = useIfStillHere();
  const [removeVehicle, request] = useRemoveVehicleMutation();
  const remove = async () => {
    if (!(await removeVehicle({ params: { id } })).error) ifStillHere(goBack);
  };
  return (
    <ConfirmRequestSheet
      title={t.removeQuestion}
      consequence={t.removeConsequence}
      confirm={{ label: t.remove, onPress: remove }}
      keepLabel={t.keep}
      request={request}
      onClose={onClose}
    />
  );
}
