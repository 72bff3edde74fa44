import {
  keysOf,
  plateName,
  plateOfKey,
  TRANSACTION_KIND_NAMES,
  type HistoryFilter,
} from '@city/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import { FailureNotice } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Button, Column, Sheet, Text } from '../../ui/index.ts';
import { useShareExportMutation } from './queries.ts';
import { texts } from './texts.ts';

const ICONS = { pdf: FileText, csv: FileSpreadsheet };

/** It exports what the list shows, and says what that is. */
export function ExportSheet({ filter, onClose }: { filter: HistoryFilter; onClose: () => void }) {
  const t = useTexts(texts);
  const locale = useLocale();
  const monthName = useFormat().month;
  const [share, { error, isLoading, originalArgs }] = useShareExportMutation();
  const { kind, month, plate } = filter;
  const scope = [
    month ? monthName(month) : t.allMonths,
    kind ? TRANSACTION_KIND_NAMES[kind][locale] : t.allTypes,
    plate ? plateName(plateOfKey(plate), locale) : t.allVehicles,
  ];

  return (
    <Sheet title={t.export} onClose={onClose}>
      <Text variant="strong">{scope.join(' · ')}</Text>
      <FailureNotice error={error} />
      {keysOf(ICONS).map((format) => (
        <Column key={format} gap={4}>
          <Button
            kind="secondary"
            icon={ICONS[format]}
            label={t.formats[format].title}
            isBusy={isLoading && originalArgs?.query.format === format}
            onPress={async () => {
              if (!(await share({ query: { ...filter, format, locale } })).error) onClose();
            }}
          />
          <Text variant="caption" centred>
            {t.formats[format].detail}
          </Text>
        </Column>
      ))}
    </Sheet>
  );
}
