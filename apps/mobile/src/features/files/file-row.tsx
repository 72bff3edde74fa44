import type { StoredFile } from '@city/contract';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { IconTile, ListRow } from '../../ui/index.ts';
import { FileSheet } from './file-sheet.tsx';

const isPdf = ({ contentType }: StoredFile) => contentType === 'application/pdf';

export const iconOf = (file: StoredFile) => (isPdf(file) ? FileText : ImageIcon);

/** An uploaded file, which opens large. */
export function FileRow({ file }: { file: StoredFile }) {
  const name = useFormat().code(file.name);
  const [isOpen, setIsOpen] = useState(false);
  const source = { id: file.id, isPdf: isPdf(file) };
  return (
    <>
      <ListRow
        leading={<IconTile of={iconOf(file)} />}
        title={name}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <FileSheet source={source} name={name} onClose={() => setIsOpen(false)} />}
    </>
  );
}
