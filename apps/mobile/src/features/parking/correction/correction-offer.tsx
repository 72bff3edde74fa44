import type { ParkingSession } from '@city/contract';
import { correctionDeadline, linkTo } from '@city/domain';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import { useFormat, useTexts } from '../../../i18n/index.ts';
import { Fact, IconTile, ListRow, RowGroup } from '../../../ui/index.ts';
import { correctionTexts } from './texts.ts';
import { useIsCorrectable } from './use-is-correctable.ts';

/** Offers the correction while it is open, and afterwards says when it was made. */
export function CorrectionOffer({ session }: { session: ParkingSession }) {
  const t = useTexts(correctionTexts);
  const format = useFormat();
  const isOpen = useIsCorrectable(session);
  if (!isOpen && !session.correctedAt) return null;
  return (
    <RowGroup>
      {session.correctedAt ? (
        <Fact label={t.corrected} value={format.dateTime(session.correctedAt)} />
      ) : (
        <ListRow
          leading={<IconTile of={Pencil} />}
          title={t.offer}
          detail={t.offerHint(format.time(correctionDeadline(session)))}
          onPress={() =>
            router.navigate(linkTo('/parking/sessions/:id/correct', { id: session.id }))
          }
        />
      )}
    </RowGroup>
  );
}
