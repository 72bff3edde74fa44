import type { NothingToPay } from '@city/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useNow } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, goBack, IconTile, ListRow, RowGroup } from '../../ui/index.ts';
import { texts } from './texts.ts';

export function NothingToPayNotice({ reason, until }: NothingToPay) {
  const t = useTexts(texts);
  const { coming } = useFormat();
  const now = useNow();
  return (
    <>
      <RowGroup aria-live="polite">
        <ListRow
          leading={<IconTile of={CircleCheck} tone="good" />}
          title={t.nothingToPayReasons[reason]?.(until && coming(until, now))}
          detail={t.nothingToPay}
        />
      </RowGroup>
      <Button kind="secondary" label={t.understood} onPress={goBack} />
    </>
  );
}
