import type { SignIn } from '@city/contract';
import Globe from 'lucide-react-native/icons/globe';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { ConfirmRequestSheet } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Badge, IconTile, LinkButton, ListRow } from '../../ui/index.ts';
import { useEndSignInMutation } from './queries.ts';
import { texts } from './texts.ts';

export function SignInRow({ id, device, isCurrent, signedInAt, lastUsedAt }: SignIn) {
  const t = useTexts(texts);
  const { dateTime } = useFormat();
  const [isEnding, setIsEnding] = useState(false);
  const [end, request] = useEndSignInMutation();
  const name = device?.name || t.devices[device?.platform ?? 'unknown'];
  return (
    <>
      <ListRow
        leading={<IconTile of={device?.platform === 'web' ? Globe : Smartphone} />}
        title={name}
        detail={isCurrent ? undefined : t.lastUsed(dateTime(lastUsedAt))}
        trailing={
          isCurrent ? (
            <Badge tone="good" label={t.thisDevice} />
          ) : (
            <LinkButton
              label={t.end}
              spokenLabel={t.endNamed(name)}
              onPress={() => setIsEnding(true)}
            />
          )
        }
      />
      {isEnding && (
        <ConfirmRequestSheet
          title={t.endQuestion(name)}
          consequence={t.endConsequence(dateTime(signedInAt))}
          confirm={{ label: t.endNow, onPress: () => end({ params: { id } }) }}
          keepLabel={t.keepSignIn}
          request={request}
          onClose={() => setIsEnding(false)}
        />
      )}
    </>
  );
}
