import { useTexts } from '@city/client';
import type { ImportColumns } from '@city/contract';
import { Checkbox, FileInput } from '@mantine/core';
import { UploadIcon } from 'lucide-react';
import { useEffect, useMemo, useState, type PropsWithChildren } from 'react';
import { FailureNotice, isConflict } from '../../api/index.ts';
import { announce, commonTexts, FormDialog } from '../../ui/index.ts';
import { ColumnChoices } from './column-choices.tsx';
import { ImportPreview, type PreviewOptions } from './import-preview.tsx';
import { usePreviewImportMutation, useSaveImportMutation, type Upload } from './queries.ts';
import { texts } from './texts.ts';

interface Props extends Pick<Upload, 'subject' | 'category'>, PreviewOptions {
  title: string;
  fileLabel: string;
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
  const [choices, setChoices] = useState<Record<string, string>>({});
  const [showPreview, preview] = usePreviewImportMutation();
  const [save, saving] = useSaveImportMutation();
  const review = preview.data;

  // They stay while the next preview loads, so that the list in use keeps the focus.
  const [columns, setColumns] = useState<ImportColumns>();
  if (review && review.columns !== columns) setColumns(review.columns);

  // A yes holds only for the preview that it was given to.
  const [confirmedId, setConfirmedId] = useState<string | null>();
  const isConfirmed = confirmedId === preview.requestId;

  const upload = useMemo(() => {
    const lines = Object.entries(choices).map((choice) => choice.join('='));
    return file && { subject, category, file, columns: lines.join('\n') || undefined };
  }, [subject, category, file, choices]);
  useEffect(() => {
    if (upload) void showPreview(upload);
  }, [upload, showPreview]);

  const chooseFile = (chosen: File | null) => {
    if (!chosen) return;
    setFile(chosen);
    if (chosen.name !== file?.name) setChoices({});
    saving.reset();
  };

  const hasChanges = Boolean(review?.added.length || review?.changed.length);
  const submit = async () => {
    if (!upload || !review) return;
    const { error } = await save({ ...upload, revision: review.revision, isConfirmed });
    if (isConflict(error)) void showPreview(upload);
    if (error) return;
    announce(common.saved);
    onClose();
  };

  return (
    <FormDialog
      size={columns ? '72rem' : 'xl'}
      title={title}
      submitLabel={t.apply}
      isBusy={saving.isLoading}
      isReviewing={preview.isLoading}
      isDangerous={review?.needsConfirmation}
      isDisabled={!hasChanges || (review?.needsConfirmation && !isConfirmed)}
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
        onChange={chooseFile}
      />
      {children}
      {columns && (
        <ColumnChoices
          {...columns}
          choices={choices}
          onChoose={(field, heading) => setChoices({ ...choices, [field]: heading })}
        />
      )}
      {review && <ImportPreview {...review} renderId={renderId} />}
      {review?.needsConfirmation && (
        <Checkbox
          label={t.confirm}
          checked={isConfirmed}
          onChange={({ target }) => setConfirmedId(target.checked ? preview.requestId : null)}
        />
      )}
      <FailureNotice error={preview.error ?? saving.error} />
    </FormDialog>
  );
}
