import { serverNow, useFormat, useTexts } from '@city/client';
import type { Permit } from '@city/contract';
import { dubaiDate, isGrantable, lastDayOfTerm, type Validity } from '@city/domain';
import { Group, Text, TextInput } from '@mantine/core';
import { useState } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { DAY_FIELD, FormDialog } from '../../ui/index.ts';
import { texts } from './texts.ts';

interface Props {
  permit: Permit;
  isBusy: boolean;
  error: unknown;
  onSubmit: (validity: Validity) => unknown;
  onClose: () => void;
}

export function ApprovalDialog({
  permit: { renewalStartsOn, termMonths },
  error,
  onSubmit,
  ...dialog
}: Props) {
  const t = useTexts(texts);
  const { dateRange } = useFormat();
  const termFrom = (validFrom: string) => ({
    validFrom,
    validTo: validFrom && termMonths ? lastDayOfTerm(validFrom, termMonths) : '',
  });
  const [validity, setValidity] = useState(() =>
    termFrom(renewalStartsOn ?? dubaiDate(serverNow())),
  );
  const { validFrom, validTo } = validity;
  const isValid = isGrantable(validity, renewalStartsOn, serverNow());

  return (
    <FormDialog
      {...dialog}
      title={t.approveTitle}
      submitLabel={t.approveAndNext}
      isDisabled={!isValid}
      onSubmit={() => onSubmit(validity)}
    >
      <Group grow>
        <TextInput
          {...DAY_FIELD}
          autoFocus
          label={t.firstDay}
          readOnly={renewalStartsOn !== null}
          value={validFrom}
          onChange={({ target }) => setValidity(termFrom(target.value))}
        />
        <TextInput
          {...DAY_FIELD}
          label={t.lastDay}
          value={validTo}
          onChange={({ target }) => setValidity({ validFrom, validTo: target.value })}
        />
      </Group>
      {isValid && <Text fw={600}>{dateRange(validFrom, validTo)}</Text>}
      {renewalStartsOn && <Text c="dimmed">{t.renewalStart}</Text>}
      <FailureNotice error={isValid ? error : { code: 'invalidValidity' }} />
    </FormDialog>
  );
}
