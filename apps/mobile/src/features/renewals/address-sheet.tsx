import { isAddress, readMobileNumber } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { useFailureText } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import { TextField, textRule } from '../../ui/forms/index.ts';
import { Button, Card, Sheet } from '../../ui/index.ts';
import { texts } from './texts.ts';

interface Destination {
  address: string;
  mobile: string;
}

interface Props {
  saved: Destination | undefined;
  /** It stays mounted while closed, so that what was typed is kept. */
  isOpen: boolean;
  onSave: (destination: Destination) => void;
  onClose: () => void;
}

export function AddressSheet({ saved, isOpen, onSave, onClose }: Props) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const explain = useFailureText();
  const form = object({
    address: textRule(explain({ code: 'invalidAddress' }), isAddress),
    mobile: textRule(
      explain({ code: 'invalidMobile' }),
      (typed) => readMobileNumber(typed) !== undefined,
    ),
  });
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(form),
    defaultValues: saved ?? { address: '', mobile: '' },
  });
  const save = handleSubmit((destination) => {
    onSave(destination);
    onClose();
  });

  if (!isOpen) return null;
  return (
    <Sheet title={t.whereTo} onClose={onClose}>
      <Card>
        <TextField
          control={control}
          name="address"
          label={t.address}
          autoComplete="street-address"
        />
        <TextField
          control={control}
          name="mobile"
          label={t.mobile}
          inputMode="tel"
          autoComplete="tel"
          maxLength={40}
          onSubmit={save}
        />
      </Card>
      <Button label={common.save} onPress={save} />
    </Sheet>
  );
}
