import { useTexts } from '@city/client';
import { Button, Stack } from '@mantine/core';
import { TriangleAlert } from 'lucide-react';
import { Component, type PropsWithChildren } from 'react';
import { commonTexts } from './common-texts.ts';
import { Empty } from './layout.tsx';

interface Props {
  /** Loaded afresh, which leaves behind the case that crashed and picks up a new release. */
  restartAt: string;
}

export class CrashBoundary extends Component<PropsWithChildren<Props>> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override render() {
    const { restartAt, children } = this.props;
    return this.state.hasCrashed ? <CrashScreen restartAt={restartAt} /> : children;
  }
}

function CrashScreen({ restartAt }: Props) {
  const t = useTexts(commonTexts);
  const restart = (
    <Button component="a" href={restartAt}>
      {t.startAgain}
    </Button>
  );
  return (
    <Stack role="alert" pt="15vh">
      <Empty icon={TriangleAlert} title={t.crashed} hint={t.crashedHint} action={restart} />
    </Stack>
  );
}
