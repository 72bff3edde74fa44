import { useParts } from '@city/client';
import type { ServiceKey } from '@city/domain';
import type { Glyph } from '../../ui/index.ts';

export interface EntranceParts {
  entrances: Record<ServiceKey, { icon: Glyph; link: string }>;
}

export const useEntrances = () => useParts<EntranceParts>().entrances;
