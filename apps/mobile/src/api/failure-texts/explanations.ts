export type { Explanations } from '@city/client';
