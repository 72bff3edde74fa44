import { serverNow } from '@city/client';
import { dubaiDate } from '@city/domain';

export const today = () => dubaiDate(serverNow());
