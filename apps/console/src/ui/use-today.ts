import { useByServerClock } from '@city/client';
import { dubaiDate } from '@city/domain';

/** Dubai's date, which moves on in a page that is left open past midnight. */
export const useToday = () => useByServerClock(dubaiDate);
