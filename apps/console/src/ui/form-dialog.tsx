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
  isBusy: boolean;
  isDisabled?: boolean;
  isDangerous?: boolean;
  size?: 'md' | 'lg' | 'xl' | `${number}rem`;
}

/** It is open for as long as it is rendered. Enter submits it and Escape closes it. */
export function FormDialog(props: PropsWithChildren<Props>) {
  const { title, size, onClose, isBusy, isDisabled } = props;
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
      {...{ title, size, onClose }}
    >
      <Form onSubmit={() => isBusy || props.onSubmit()}>
        <Stack>
          {props.children}
          <Group justify="end" gap="sm">
            <Button variant="subtle" onClick={onClose}>
              {t.cancel}
            </Button>
            <Button
              type="submit"
              color={props.isDangerous ? 'bad' : 'primary'}
              loading={isBusy}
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
