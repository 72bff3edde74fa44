import { readMobileNumber } from '@city/domain';
import type { ReactNode } from 'react';
import { useFormat } from '../../i18n/index.ts';
import { ListRow } from '../../ui/index.ts';

export function AddressRow({
  address,
  mobile,
  trailing,
}: {
  address: string;
  mobile: string;
  trailing?: ReactNode;
}) {
  const number = useFormat().code(readMobileNumber(mobile) ?? mobile);
  return <ListRow title={address} detail={number} trailing={trailing} />;
}
