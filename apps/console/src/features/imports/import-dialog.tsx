import { useLocale, useTexts, type Tone } from '@city/client';
import type { Localised } from '@city/domain';
import { FileInput, List } from '@mantine/core';
import { UploadIcon } from 'lucide-react';
import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Effects, FailureNotice, isConflict } from '../../api/index.ts';
import { announce, commonTexts, DataTable, FormDialog, Notice } from '../../ui/index.ts';
import {
  usePreviewImportMutation,
  useSaveImportMutation,
  type ImportReview,
  type Upload,
} from './queries.ts';
import { texts } from './texts.ts';

interface Props extends Omit<Upload, 'file' | 'revision'> {
  title: string;
  fileLabel: string;
  /** For records that people know by their id. */
  renderId?: (id: string) => ReactNode;
  onClose: () => void;
}

/** Shows what a file would change before it is saved. Its children are further fields. */
export function ImportDialog({
  subject,
  category,
  title,
  fileLabel,
  renderId,
  onClose,
  children,
}: PropsWithChildren<Props>) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const [file, setFile] = useState<File | null>(null);
  const [showPreview, preview] = usePreviewImportMutation();
  const [save, saving] = useSaveImportMutation();
  const outcome = preview.data;

  useEffect(() => {
    if (file) void showPreview({ subject, category, file });
  }, [subject, category, file, showPreview]);

  const submit = async () => {
    if (!file || !outcome) return;
    const { error } = await save({ subject, category, file, revision: outcome.revision });
    if (isConflict(error)) void showPreview({ subject, category, file });
    if (error) return;
    announce(common.saved);
    onClose();
  };

  return (
    <FormDialog
      size="xl"
      title={title}
      submitLabel={t.apply}
      isBusy={preview.isLoading || saving.isLoading}
      isDisabled={!outcome?.added.length && !outcome?.changed.length}
      onSubmit={submit}
      onClose={onClose}
    >
      <FileInput
        // A new field each time, or choosing the same file again after correcting it would go unnoticed.
        key={preview.requestId}
        label={fileLabel}
        description={t.fileHint}
        placeholder={t.chooseFile}
        leftSection={<UploadIcon size="1.125rem" />}
        value={file}
        onChange={(chosen) => setFile(chosen ?? file)}
      />
      {children}
      {outcome && <Preview {...outcome} renderId={renderId} />}
      <FailureNotice error={preview.error ?? saving.error} />
    </FormDialog>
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

function Preview({
  problems,
  remarks,
  added,
  changed,
  unchangedCount,
  effects,
  renderId,
}: ImportReview & Pick<Props, 'renderId'>) {
  const t = useTexts(texts);
  const locale = useLocale();
  if (problems.length > 0) return <Findings tone="bad" title={t.cannotImport} lines={problems} />;

  const body = [...changed, ...added.map((record) => ({ ...record, changes: undefined }))].map(
    ({ id, name, changes }) => [
      ...(renderId ? [renderId(id)] : []),
      name[locale],
      changes?.[locale] ?? t.added,
    ],
  );
  return (
    <>
      <Notice tone="primary">{t.counts(added.length, changed.length, unchangedCount)}</Notice>
      {remarks.length > 0 && <Findings tone="warning" title={t.remarks} lines={remarks} />}
      <DataTable body={body} maxHeight={340} />
      <Effects effects={effects} />
    </>
  );
}
