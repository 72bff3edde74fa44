import { useTexts } from '@city/client';
import type { StoredFile } from '@city/contract';
import { ActionIcon, Box, Button, Group, Loader, Stack } from '@mantine/core';
import { Download, Files, RotateCw, ZoomIn } from 'lucide-react';
import { lazy, Suspense, useState } from 'react';
import { commonTexts, Notice, Panel, Toggle, useKeys } from '../../ui/index.ts';
import classes from './files.module.css';
import { PhotoView } from './photo-view.tsx';
import { texts } from './texts.ts';

const PdfPages = lazy(() => import('@city/client/pdf-pages'));

const viewOf = (index: number) => ({ index, degrees: 0, isEnlarged: false, hasFailed: false });
const tool = (name: string) => ({ variant: 'subtle', size: 'lg', title: name, 'aria-label': name });

interface Props {
  files: StoredFile[];
  urlOf: (file: StoredFile) => string;
}

/** Shows a case's photos and PDFs in place. Each is fetched, and so audited, only when it is shown. */
export function FileViewer({ files, urlOf }: Props) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const [view, setView] = useState(viewOf(0));
  const { index, degrees, isEnlarged, hasFailed } = view;
  const next = () => setView(viewOf((index + 1) % files.length));
  const rotate = () => setView({ ...view, degrees: (degrees + 90) % 360 });
  const zoom = () => setView({ ...view, isEnlarged: !isEnlarged });
  const fail = () => setView({ ...view, hasFailed: true });
  useKeys({ D: next, O: rotate, Z: zoom });

  const file = files[index];
  if (!file) return null;
  const url = urlOf(file);
  const loader = <Loader role="progressbar" aria-label={common.loading} m="auto" />;
  const failure = (
    <Stack align="center" m="auto">
      <Notice tone="bad">{t.notShown}</Notice>
      <Button onClick={() => setView(viewOf(index))}>{common.tryAgain}</Button>
    </Stack>
  );
  const content =
    file.contentType === 'application/pdf' ? (
      <PdfPages
        url={url}
        placeholder={loader}
        degrees={degrees}
        className={classes.page}
        onError={fail}
      />
    ) : (
      <PhotoView url={url} name={file.name} degrees={degrees} onError={fail} />
    );

  return (
    <Panel className={classes.viewer}>
      <Group gap={2}>
        {files.map(({ id, name }, place) => (
          <Toggle key={id} isOn={place === index} onClick={() => setView(viewOf(place))}>
            <bdi>{name}</bdi>
          </Toggle>
        ))}
        <Group gap={0} ms="auto">
          {files.length > 1 && (
            <ActionIcon {...tool(t.next)} onClick={next}>
              <Files size="1.125rem" />
            </ActionIcon>
          )}
          <ActionIcon {...tool(t.rotate)} onClick={rotate}>
            <RotateCw size="1.125rem" />
          </ActionIcon>
          <ActionIcon {...tool(t.zoom)} aria-pressed={isEnlarged} onClick={zoom}>
            <ZoomIn size="1.125rem" />
          </ActionIcon>
          <ActionIcon {...tool(t.download)} component="a" href={url}>
            <Download size="1.125rem" />
          </ActionIcon>
        </Group>
      </Group>
      <Box
        key={url}
        role="group"
        aria-label={file.name}
        tabIndex={0}
        className={classes.stage}
        style={{ '--zoom': isEnlarged ? 2 : 1 }}
      >
        <Suspense fallback={loader}>{hasFailed ? failure : content}</Suspense>
      </Box>
    </Panel>
  );
}
