import type { Explanations as EveryExplanation } from '@city/client';
import type { StaffRefusalCode } from '@city/contract';

export type Explanations = Omit<EveryExplanation, StaffRefusalCode>;
