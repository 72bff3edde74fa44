import { formatEmiratesId } from '@city/domain';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Fact, Icon, IconTile, ListRow, Notice, RowGroup } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { texts } from './texts.ts';

export function IdentityCard() {
  const t = useTexts(texts);
  const locale = useLocale();
  const format = useFormat();
  const { name, nationalId, dob, accountLevel } = useProfile();
  return (
    <>
      <RowGroup>
        <ListRow
          leading={<IconTile of={User} />}
          title={name[locale]}
          detail={t.fromUaePass}
          mark={<Icon of={Lock} color="muted" size={18} />}
        />
        {nationalId !== null && (
          <Fact label={t.emiratesId} value={format.code(formatEmiratesId(nationalId))} />
        )}
        {dob !== null && <Fact label={t.dob} value={format.date(dob)} />}
      </RowGroup>
      {accountLevel !== 'verified' && (
        <Notice tone="primary" text={t.limitedAccount[accountLevel]} />
      )}
    </>
  );
}
