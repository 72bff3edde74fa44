import { descriptionLength, fitsRequest, REQUEST_LIMITS } from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';
import { object } from 'yup';
import { useFailureText, useOnChange, useStored } from '../../api/index.ts';
import { defineRecord } from '../../storage/index.ts';
import { TextField, textRule } from '../../ui/forms/index.ts';

/** The id goes with the words, so that sending them again after a lost reply adds nothing. */
export interface Draft {
  id: string;
  text: string;
}

export interface DraftProps {
  draft: Draft | undefined;
  onDraft: (draft: Draft | undefined) => void;
}

export function useMessageDraft(name: string): DraftProps | undefined {
  const [stored, onDraft] = useStored(defineRecord<Draft>('user', `help.${name}`));
  return stored && { draft: stored.value, onDraft };
}

export function useMessageForm({ draft, onDraft }: DraftProps, label: string) {
  const unfit = useFailureText()({
    code: 'messageUnfit',
    params: { maxLength: REQUEST_LIMITS.messageLength },
  });
  const rules = object({
    text: textRule(unfit, (typed) => descriptionLength(typed) > 0 && fitsRequest(typed)),
  });
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(rules),
    defaultValues: { text: draft?.text ?? '' },
  });
  const text = useWatch({ control, name: 'text' });
  useOnChange(text, () => onDraft(text ? { id: randomUUID(), text } : undefined));

  return {
    field: (
      <TextField
        control={control}
        name="text"
        label={label}
        multiline
        style={{ minHeight: 112, paddingVertical: 12, verticalAlign: 'top' }}
      />
    ),
    /** `send` resolves to whether the message arrived. */
    submit: (send: (message: Draft) => Promise<boolean>) =>
      handleSubmit(async () => {
        if (!draft || !(await send(draft))) return;
        onDraft(undefined);
        reset({ text: '' });
      }),
  };
}
