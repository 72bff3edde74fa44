import { linkTo, type AccountKind, type LoadMethod } from '@city/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Route from 'lucide-react-native/icons/route';
import type { Glyph } from '../../ui/index.ts';

export const ICONS: Record<AccountKind, Glyph> = { fareCard: CreditCard, toll: Route };

const FOLDERS = { fareCard: '/accounts/fare-card', toll: '/accounts/toll' } as const;

export const linkingLink = (kind: AccountKind) => linkTo(`${FOLDERS[kind]}/link`);
export const rechargeLink = (
  kind: AccountKind,
  choices: { amount?: number; method?: LoadMethod } = {},
) => linkTo(`${FOLDERS[kind]}/recharge`, choices);
export const loadLink = (id: string) => linkTo('/accounts/loads/:id', { id });
