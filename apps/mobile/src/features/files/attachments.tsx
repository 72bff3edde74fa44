import type { StoredFile } from '@city/contract';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import UploadIcon from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { FailureNotice, type Failure } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Column,
  IconButton,
  IconTile,
  ListRow,
  ProgressBar,
  Row,
  RowGroup,
} from '../../ui/index.ts';
import { iconOf } from './file-row.tsx';
import { SourceButtons } from './source-buttons.tsx';
import { texts } from './texts.ts';
import type { Upload, Uploads } from './use-uploads.ts';

interface Props {
  files: StoredFile[];
  uploads: Uploads;
  maxFiles: number;
  onRemove: (file: StoredFile) => unknown;
}

/** A form's documents: those stored, those on their way, and the ways to add one. */
export function Attachments({ files, uploads, maxFiles, onRemove }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const count = files.length + uploads.pending.length;
  return (
    <>
      {count > 0 && (
        <RowGroup>
          {files.map((file) => (
            <ListRow
              key={file.id}
              leading={<IconTile of={iconOf(file)} tone="good" />}
              title={code(file.name)}
              detail={t.uploaded}
              mark={
                <IconButton icon={X} label={t.remove(file.name)} onPress={() => onRemove(file)} />
              }
            />
          ))}
          {uploads.pending.map((upload) => (
            <UploadRow key={upload.id} upload={upload} uploads={uploads} />
          ))}
        </RowGroup>
      )}
      <SourceButtons
        sources={['camera', 'gallery', 'files']}
        room={maxFiles - count}
        onPick={uploads.add}
      />
    </>
  );
}

/** Sending the same file again cannot help with these. */
const FINAL: Failure['code'][] = [
  'fileTooLarge',
  'imageTooLarge',
  'unsupportedFile',
  'damagedImage',
  'damagedPdf',
  'lockedPdf',
];

function UploadRow({ upload, uploads }: { upload: Upload; uploads: Uploads }) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const { file, failure, fraction } = upload;
  return (
    <Column gap={0} style={{ paddingBottom: 12 }}>
      <ListRow
        leading={failure ? <IconTile of={CircleAlert} tone="bad" /> : <IconTile of={UploadIcon} />}
        title={code(file.name)}
        detail={failure ? t.notUploaded : t.uploading(code(`${Math.round(fraction * 100)}%`))}
        mark={
          <Row gap={0}>
            {failure && !FINAL.includes(failure.code) && (
              <IconButton
                icon={RotateCw}
                label={t.retry(file.name)}
                onPress={() => uploads.retry(upload)}
              />
            )}
            <IconButton
              icon={X}
              label={t.remove(file.name)}
              onPress={() => uploads.discard(upload)}
            />
          </Row>
        }
      />
      {failure ? (
        <FailureNotice error={failure} />
      ) : (
        <ProgressBar fraction={fraction} color="primary" track="primaryTint" />
      )}
    </Column>
  );
}
