import { formatEmiratesId } from '@city/domain';
import Lock from 'lucide-react-native/icons/lock';
import User from 'lucide-react-native/icons/user';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { Fact, Icon, IconTile, ListRow, Notice, RowGroup, Text } from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { texts } from './texts.ts';

/** Any larger, and its 18 signs would not fit on one line of the smallest phone. */
const MAX_ID_SCALE = 1.5;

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
          <Fact
            label={t.emiratesId}
            value={
              <Text variant="strong" maxFontSizeMultiplier={MAX_ID_SCALE}>
                {format.code(formatEmiratesId(nationalId))}
              </Text>
            }
          />
        )}
        {dob !== null && <Fact label={t.dob} value={format.date(dob)} />}
      </RowGroup>
      {accountLevel !== 'verified' && (
        <Notice tone="primary" text={t.limitedAccount[accountLevel]} />
      )}
    </>
  );
}
