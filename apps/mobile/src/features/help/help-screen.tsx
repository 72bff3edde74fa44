import type { HelpAnswer } from '@city/contract';
import { linkTo, serviceName } from '@city/domain';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { Linking } from 'react-native';
import { Loaded } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Button,
  IconTile,
  ListRow,
  RowGroup,
  Screen,
  Section,
  Sheet,
  Text,
} from '../../ui/index.ts';
import { useHelpQuery } from './queries.ts';
import { texts } from './texts.ts';

export function HelpScreen() {
  const t = useTexts(texts);
  const query = useHelpQuery();
  return (
    <Screen
      title={useTexts(serviceName('help'))}
      footer={<Button label={t.write} onPress={() => router.navigate(linkTo('/help/write'))} />}
    >
      <RowGroup>
        {query.data && <CallRow number={query.data.helpline} />}
        <ListRow
          leading={<IconTile of={MessagesSquare} />}
          title={t.requests}
          detail={t.requestsHint}
          onPress={() => router.navigate(linkTo('/help/requests'))}
        />
      </RowGroup>
      <Section title={t.questions}>
        <Loaded query={query}>{({ answers }) => <Questions answers={answers} />}</Loaded>
      </Section>
    </Screen>
  );
}

function CallRow({ number }: { number: string }) {
  const t = useTexts(texts);
  const { phone } = useFormat();
  const [hasFailed, setHasFailed] = useState(false);
  return (
    <ListRow
      leading={<IconTile of={Phone} />}
      title={t.call(phone(number))}
      detail={hasFailed ? t.cannotCall : t.callHint}
      onPress={() =>
        Linking.openURL(`tel:${number.replaceAll(' ', '')}`).catch(() => setHasFailed(true))
      }
    />
  );
}

function Questions({ answers }: { answers: HelpAnswer[] }) {
  const locale = useLocale();
  const [open, setOpen] = useState<HelpAnswer>();
  const follow = ({ link }: HelpAnswer) => {
    setOpen(undefined);
    router.navigate(link);
  };
  return (
    <>
      <RowGroup>
        {answers.map((answer) => (
          <ListRow
            key={answer.question.en}
            title={answer.question[locale]}
            onPress={() => setOpen(answer)}
          />
        ))}
      </RowGroup>
      {open && (
        <Sheet title={open.question[locale]} onClose={() => setOpen(undefined)}>
          <Text>{open.answer[locale]}</Text>
          <Button label={open.action[locale]} onPress={() => follow(open)} />
        </Sheet>
      )}
    </>
  );
}
