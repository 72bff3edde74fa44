import { REQUEST_STATUS_NAMES, REQUEST_STATUS_TONES, type RequestStatus } from '@city/domain';
import { useTexts } from '../../i18n/index.ts';
import { Badge } from '../../ui/index.ts';

export function RequestBadge({ status }: { status: RequestStatus }) {
  return (
    <Badge tone={REQUEST_STATUS_TONES[status]} label={useTexts(REQUEST_STATUS_NAMES[status])} />
  );
}
