import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { Linking } from 'react-native';
import { FailureNotice, Loaded } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Button,
  IconTile,
  Notice,
  RowGroup,
  Screen,
  Section,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { channelTexts } from './channel-texts.ts';
import { EmailForm } from './email-form.tsx';
import {
  useChooseChannelsMutation,
  useForgetEmailMutation,
  useReachQuery,
  useRequestPermissionMutation,
  type Reach,
} from './queries.ts';
import { texts } from './texts.ts';

export function ChannelsScreen() {
  const t = useTexts(channelTexts);
  const query = useReachQuery();
  return (
    <Screen title={useTexts(texts).channels}>
      <Text color="muted">{t.alwaysInInbox}</Text>
      <Loaded query={query}>
        {(reach) => (
          <>
            <Section title={t.phone}>
              <PushChannel {...reach} />
            </Section>
            <Section title={t.email}>
              {reach.email === null ? (
                <EmailForm {...reach} />
              ) : (
                <EmailChannel address={reach.email} isWanted={reach.wantsEmail} />
              )}
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

/** The switch moves at once, and moves back if the server does not take the change. */
function useChannel(channel: 'wantsPush' | 'wantsEmail', saved: boolean) {
  const [choose, { error, originalArgs }] = useChooseChannelsMutation();
  const isOn = error ? saved : (originalArgs?.body[channel] ?? saved);
  return {
    error,
    control: { isOn, onChange: (wanted: boolean) => choose({ body: { [channel]: wanted } }) },
  };
}

function PushChannel({ permission, wantsPush, mayBeLate }: Reach) {
  const t = useTexts(channelTexts);
  const { error, control } = useChannel('wantsPush', wantsPush);
  const [requestPermission] = useRequestPermissionMutation();
  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile of={Smartphone} />}
          title={t.push}
          detail={t.pushHint}
          {...control}
        />
      </RowGroup>
      <FailureNotice error={error} />
      {permission === 'unsupported' && <Notice tone="primary" text={t.unsupported} />}
      {mayBeLate && <Notice tone="warning" text={t.mayBeLate} />}
      {(mayBeLate || (control.isOn && permission === 'undetermined')) && (
        <Button kind="secondary" label={t.allow} onPress={() => requestPermission()} />
      )}
      {control.isOn && permission === 'denied' && (
        <>
          <Notice tone="warning" text={t.denied} />
          <Button kind="secondary" label={t.openSettings} onPress={() => Linking.openSettings()} />
        </>
      )}
    </>
  );
}

function EmailChannel({ address, isWanted }: { address: string; isWanted: boolean }) {
  const t = useTexts(channelTexts);
  const format = useFormat();
  const { error, control } = useChannel('wantsEmail', isWanted);
  const [forget, forgetting] = useForgetEmailMutation();
  return (
    <>
      <RowGroup>
        <SwitchRow
          leading={<IconTile of={Mail} />}
          title={t.mail}
          detail={format.code(address)}
          {...control}
        />
      </RowGroup>
      <FailureNotice error={error ?? forgetting.error} />
      <Button
        kind="quietDanger"
        label={t.forgetAddress}
        isBusy={forgetting.isLoading}
        onPress={() => forget()}
      />
    </>
  );
}
