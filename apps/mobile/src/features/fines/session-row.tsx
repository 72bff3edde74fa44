import type { NearbySession } from '@city/contract';
import { plateText } from '@city/domain';
import { useFormat } from '../../i18n/index.ts';
import { ListRow, ZoneSign } from '../../ui/index.ts';

export function SessionRow({
  session: { zoneId, plate, from, until },
}: {
  session: NearbySession;
}) {
  const { code, dateTime, moment } = useFormat();
  return (
    <ListRow
      leading={<ZoneSign code={zoneId} />}
      title={code(plateText(plate))}
      detail={`${dateTime(from)} – ${moment(until, from)}`}
    />
  );
}
