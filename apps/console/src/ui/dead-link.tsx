import { useTexts } from '@city/client';
import { Button } from '@mantine/core';
import { Unlink } from 'lucide-react';
import { Link } from 'react-router';
import { commonTexts } from './common-texts.ts';
import { Empty } from './layout.tsx';

/** For an address that trying again will not help. */
export function DeadLink({ title, hint, backTo }: Record<'title' | 'hint' | 'backTo', string>) {
  const t = useTexts(commonTexts);
  const back = (
    <Button variant="light" component={Link} to={backTo}>
      {t.startAgain}
    </Button>
  );
  return <Empty icon={Unlink} title={title} hint={hint} action={back} />;
}
