import type { AccountKind } from '@city/domain';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Route from 'lucide-react-native/icons/route';
import type { Glyph } from '../../ui/index.ts';

export const ICONS: Record<AccountKind, Glyph> = { fareCard: CreditCard, toll: Route };

const FOLDERS: Record<AccountKind, string> = {
  fareCard: '/accounts/fare-card',
  toll: '/accounts/toll',
};

export const linkingLink = (kind: AccountKind) => `${FOLDERS[kind]}/link`;
export const rechargeLink = (kind: AccountKind) => `${FOLDERS[kind]}/recharge`;
export const loadLink = (id: string) => `/accounts/loads/${id}`;
