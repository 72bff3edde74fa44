import { useLocale, useTexts } from '@city/client';
import { FileInput, List, Table } from '@mantine/core';
import { Upload } from 'lucide-react';
import { FailureNotice } from '../../api/index.ts';
import { announce, commonTexts, FormDialog, Notice, ZoneSign } from '../../ui/index.ts';
import { useImportZonesMutation, usePreviewImportMutation, type ImportOutcome } from './queries.ts';
import { texts } from './texts.ts';

export function ImportDialog({ onClose }: { onClose: () => void }) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const [showPreview, preview] = usePreviewImportMutation();
  const [save, saving] = useImportZonesMutation();
  const { originalArgs: file, data: outcome } = preview;

  const submit = async () => {
    if (!file || (await save(file)).error) return;
    announce(common.saved);
    onClose();
  };

  return (
    <FormDialog
      size="xl"
      title={t.import}
      submitLabel={t.apply}
      isBusy={preview.isLoading || saving.isLoading}
      isDisabled={!outcome?.added.length && !outcome?.changed.length}
      onSubmit={submit}
      onClose={onClose}
    >
      <FileInput
        // A new field each time, or choosing the same file again after correcting it would go unnoticed.
        key={preview.requestId}
        label={t.file}
        description={t.fileHint}
        leftSection={<Upload size={18} />}
        value={file ?? null}
        onChange={(chosen) => void (chosen && showPreview(chosen))}
      />
      {outcome && <Preview {...outcome} />}
      <FailureNotice error={preview.error ?? saving.error} />
    </FormDialog>
  );
}

function Preview({ problems, added, changed, unchangedCount }: ImportOutcome) {
  const t = useTexts(texts);
  const locale = useLocale();
  if (problems.length > 0) {
    return (
      <Notice tone="bad">
        {t.cannotImport}
        <List lang="en" dir="ltr">
          {problems.map((problem) => (
            <List.Item key={problem}>{problem}</List.Item>
          ))}
        </List>
      </Notice>
    );
  }

  const body = [...changed, ...added.map((zone) => ({ ...zone, changes: undefined }))].map(
    ({ id, name, changes }) => [
      <ZoneSign key={id} code={id} />,
      name[locale],
      changes?.[locale] ?? t.newZone,
    ],
  );
  return (
    <>
      <Notice tone="primary">{t.counts(added.length, changed.length, unchangedCount)}</Notice>
      <Table.ScrollContainer type="native" minWidth={0} maxHeight={340} tabIndex={0}>
        <Table data={{ body }} />
      </Table.ScrollContainer>
    </>
  );
}
