import { useTexts } from '@city/client';
import { Button, Group, Modal, Stack } from '@mantine/core';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { commonTexts } from './common-texts.ts';
import { Form } from './form.tsx';

interface Props {
  title: string;
  submitLabel: string;
  onSubmit: () => unknown;
  onClose: () => void;
  /** A request is under way. If it is the dialog's own, it cannot be changed or closed until the reply. */
  isBusy: boolean;
  /** The server has yet to say what submitting would do. Typing can go on. */
  isReviewing?: boolean;
  isDisabled?: boolean;
  isDangerous?: boolean;
  size?: 'md' | 'lg' | 'xl' | `${number}rem`;
}

/** It is open for as long as it is rendered. Enter submits it and Escape closes it. */
export function FormDialog(props: PropsWithChildren<Props>) {
  const { title, size, onClose, isBusy, isReviewing, isDisabled } = props;
  const isWaiting = isBusy || isReviewing;
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const isSaving = isBusy && wasSubmitted;
  const submit = () => {
    if (isWaiting) return;
    setWasSubmitted(true);
    props.onSubmit();
  };
  const t = useTexts(commonTexts);
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);

  return (
    <Modal
      opened
      centered
      radius="lg"
      padding="lg"
      withCloseButton={false}
      closeOnClickOutside={false}
      closeOnEscape={!isSaving}
      {...{ title, size, onClose }}
    >
      <Form isSaving={isSaving} onSubmit={submit}>
        <Stack>
          {props.children}
          <Group justify="end" gap="sm">
            <Button variant="subtle" onClick={onClose}>
              {t.cancel}
            </Button>
            <Button
              type="submit"
              color={props.isDangerous ? 'bad' : 'primary'}
              loading={isWaiting}
              disabled={isDisabled}
            >
              {props.submitLabel}
            </Button>
          </Group>
        </Stack>
      </Form>
    </Modal>
  );
}
