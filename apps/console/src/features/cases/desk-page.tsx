import { useIsRightToLeft, useTexts } from '@city/client';
import { roleForCase } from '@city/domain';
import { Button } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { ArrowLeft, ArrowRight, Keyboard } from 'lucide-react';
import { useRef } from 'react';
import { Link } from 'react-router';
import { readAhead } from '../../api/index.ts';
import { Empty, MenuCount, useKeys, type Section } from '../../ui/index.ts';
import classes from './cases.module.css';
import { DeskContext, type Desk } from './desk.ts';
import { casesApi } from './queries.ts';
import { QueuePane } from './queue-pane.tsx';
import { texts } from './texts.ts';
import { useCounts } from './use-counts.ts';
import { useQueue, USUAL_FILTER } from './use-queue.ts';

export type DeskSection = Section & Pick<Desk, 'kind'>;

/** A section for officers: the queue on one side, and the open case on the other. */
export function deskSection({
  name,
  icon,
  ...desk
}: Desk & Pick<Section, 'name' | 'icon'>): DeskSection {
  const Count = () => <MenuCount count={useCounts(desk.kind).waiting} />;
  return {
    path: desk.path,
    kind: desk.kind,
    roles: [roleForCase(desk.kind)],
    group: 'queues',
    name,
    icon,
    Count,
    Page: () => <DeskPage desk={desk} />,
    readAhead() {
      readAhead(casesApi.endpoints.queue, { params: { kind: desk.kind }, query: USUAL_FILTER });
      desk.readAhead?.(USUAL_FILTER);
    },
  };
}

function KeysHint() {
  const t = useTexts(texts);
  return <Empty icon={Keyboard} title={t.choose} hint={t.keys} />;
}

function BackToQueue({ link }: { link: string }) {
  const Arrow = useIsRightToLeft() ? ArrowRight : ArrowLeft;
  return (
    <Button
      component={Link}
      to={link}
      hiddenFrom="sm"
      variant="subtle"
      mt="xs"
      mx="xs"
      leftSection={<Arrow size="1.125rem" />}
    >
      {useTexts(texts).backToQueue}
    </Button>
  );
}

function DeskPage({ desk }: { desk: Desk }) {
  const queue = useQueue(desk);
  const { filter, linkTo, openId, openNext, step } = queue;
  const { OpenCase, Overview = KeysHint } = desk;
  useDocumentTitle(useTexts(desk.title));
  useKeys({ J: () => step(1), K: () => step(-1) });

  const pane = useRef<HTMLDivElement>(null);
  const showPane = () => pane.current?.scrollIntoView();
  return (
    <DeskContext value={{ ...desk, filter, linkTo, openNext, showPane }}>
      <div className={classes.desk} data-has-case={Boolean(openId)}>
        <QueuePane queue={queue} />
        <div className={classes.pane} ref={pane}>
          {openId && <BackToQueue link={linkTo()} />}
          {openId ? <OpenCase key={openId} id={openId} /> : <Overview />}
        </div>
      </div>
    </DeskContext>
  );
}
