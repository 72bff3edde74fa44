import type { Fine } from '@city/contract';
import {
  descriptionLength,
  fitsDescription,
  linkTo,
  MAX_DESCRIPTION_LENGTH,
  type DisputeGround,
} from '@city/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useForm, useWatch } from 'react-hook-form';
import { mixed, object } from 'yup';
import { useFailureText, useOnChange } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { textRule } from '../../ui/forms/index.ts';
import { useIfStillHere } from '../../ui/index.ts';
import { useAttachments } from '../files/index.ts';
import { disputeTexts } from './dispute-texts.ts';
import { useDisputeMutation } from './queries.ts';

/** Without its files, which the server keeps unattached for only so long. */
export interface Draft {
  ground?: DisputeGround;
  explanation?: string;
}

export interface FormProps {
  fine: Fine;
  draft: Draft | undefined;
  onDraft: (draft: Draft | undefined) => void;
}

export const showFine = ({ id }: Fine) => router.dismissTo(linkTo('/fines/:id', { id }));

export function useDisputeForm({ fine, draft, onDraft }: FormProps) {
  const t = useTexts(disputeTexts);
  const explain = useFailureText();
  const tooLong = explain({
    code: 'descriptionTooLong',
    params: { maxLength: MAX_DESCRIPTION_LENGTH },
  });
  const rules = object({
    ground: mixed<DisputeGround>().required(t.chooseGround),
    explanation: textRule(tooLong, fitsDescription).test(
      'needed',
      explain({ code: 'explanationRequired' }),
      (typed, { parent }) => (parent as Draft).ground !== 'other' || descriptionLength(typed) > 0,
    ),
  });
  const { control, handleSubmit } = useForm<Required<Draft>>({
    resolver: yupResolver(rules),
    defaultValues: { ground: draft?.ground, explanation: draft?.explanation ?? '' },
  });
  const answers = useWatch({ control });
  useOnChange(JSON.stringify(answers), () => onDraft(answers));

  const attachments = useAttachments();

  const ifStillHere = useIfStillHere();
  const [dispute, request] = useDisputeMutation();
  const send = handleSubmit(async (valid) => {
    const body = { ...valid, fileIds: attachments.files.map(({ id }) => id) };
    if ((await dispute({ params: { id: fine.id }, body })).error) return;
    onDraft(undefined);
    ifStillHere(() => showFine(fine));
  });
  return { control, attachments, request, send };
}
