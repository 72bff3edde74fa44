import { useLocale, useTexts, type Tone } from '@city/client';
import type { ImportReview } from '@city/contract';
import type { Localised } from '@city/domain';
import { Box, Flex, Group, List, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Effects, MorePages, useFirstPages } from '../../api/index.ts';
import { DataTable, Notice, Pill } from '../../ui/index.ts';
import { ImportMap } from './import-map.tsx';
import { texts } from './texts.ts';

export interface PreviewOptions {
  /** For records that people know by their id. */
  renderId?: (id: string) => ReactNode;
}

export function ImportPreview(review: ImportReview & PreviewOptions) {
  const t = useTexts(texts);
  const { problems, remarks, added, changed, unchangedCount, effects } = review;
  if (problems.length > 0) return <Findings tone="bad" title={t.cannotImport} lines={problems} />;
  return (
    <>
      <Notice tone="primary">{t.counts(added.length, changed.length, unchangedCount)}</Notice>
      {remarks.length > 0 && <Findings tone="warning" title={t.remarks} lines={remarks} />}
      <Flex gap="md" direction={{ base: 'column', md: 'row' }}>
        <Box flex={{ md: 1.6 }} miw={0}>
          <Records {...review} />
        </Box>
        <ImportMap added={added} changed={changed} />
      </Flex>
      <Effects effects={effects} />
    </>
  );
}

function Findings({ tone, title, lines }: { tone: Tone; title: string; lines: Localised[] }) {
  const locale = useLocale();
  return (
    <Notice tone={tone}>
      {title}
      <List>
        {[...new Set(lines.map((line) => line[locale]))].map((line) => (
          <List.Item key={line}>{line}</List.Item>
        ))}
      </List>
    </Notice>
  );
}

function Records({ added, changed, renderId }: ImportReview & PreviewOptions) {
  const t = useTexts(texts);
  const locale = useLocale();
  const pages = useFirstPages([...changed, ...added]);
  const body = pages.shown.map((record) => {
    const isNew = 'details' in record;
    return [
      <div key="record">
        <Group gap="xs">
          {renderId?.(record.id)}
          <Text fw={600}>{record.name[locale]}</Text>
          <Pill tone={isNew ? 'good' : 'warning'}>{isNew ? t.added : t.changed}</Pill>
        </Group>
        {(isNew ? record.details : record.changes)[locale]}
      </div>,
    ];
  });
  return (
    <>
      <DataTable body={body} maxHeight={320} />
      <MorePages query={pages} />
    </>
  );
}
