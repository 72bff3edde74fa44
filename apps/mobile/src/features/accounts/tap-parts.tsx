import { formatAccountNumber } from '@city/domain';
import Nfc from 'lucide-react-native/icons/nfc';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { FailureNotice } from '../../api/index.ts';
import { useFormat, useTexts } from '../../i18n/index.ts';
import {
  Button,
  Card,
  Column,
  Icon,
  Notice,
  ProgressBar,
  Row,
  Text,
  useColors,
  useTextScale,
} from '../../ui/index.ts';
import { texts } from './texts.ts';
import type { Tap } from './use-tap.ts';

const STEPS = ['tap', 'amount', 'pay', 'tapAgain'] as const;

export function TapSteps({ current }: { current: (typeof STEPS)[number] }) {
  const t = useTexts(texts);
  const reached = STEPS.indexOf(current);
  return (
    <Row
      accessible
      role="img"
      aria-label={t.stepOf(reached + 1, STEPS.length, t.steps[current])}
      gap={6}
      style={{ alignItems: 'flex-start' }}
    >
      {STEPS.map((step, index) => (
        <Column key={step} gap={4} grow>
          <ProgressBar
            fraction={index <= reached ? 1 : 0}
            color={index < reached ? 'good' : 'primary'}
            track="line"
          />
          <Text variant={step === current ? 'label' : 'caption'} maxFontSizeMultiplier={1.2}>
            {t.steps[step]}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

export function CardPicture({ tagId }: { tagId: string | undefined }) {
  const { name } = useTexts(texts).kinds.fareCard;
  const number = useFormat().code(tagId ? formatAccountNumber(tagId) : '••• ••• ••••');
  const { primaryTint } = useColors();
  return (
    <View
      accessible
      role="img"
      aria-label={tagId ? `${name} ${number}` : name}
      style={[styles.halo, { backgroundColor: primaryTint }]}
    >
      <Card fill="hero" style={styles.card}>
        <Row spread>
          <Text variant="strong" color="onHero" maxFontSizeMultiplier={1}>
            {name}
          </Text>
          <Icon of={Nfc} color="onHero" />
        </Row>
        <Text color="onHero" maxFontSizeMultiplier={1}>
          {number}
        </Text>
      </Card>
    </View>
  );
}

export function TapPrompt({ tagId, title, hint }: { tagId: string; title: string; hint: string }) {
  // On a short screen the picture would push the words out of sight.
  const isShort = useWindowDimensions().height / useTextScale() < 700;
  return (
    <Column gap={4}>
      {!isShort && <CardPicture tagId={tagId} />}
      <Text variant="title" centred>
        {title}
      </Text>
      <Text color="muted" centred>
        {hint}
      </Text>
      {isShort && <CardPicture tagId={tagId} />}
    </Column>
  );
}

/** Begins a scan, says how it is going, and why it failed. */
export function TapButton({ tap, label, kind }: { tap: Tap; label: string; kind?: 'secondary' }) {
  const t = useTexts(texts);
  return (
    <Column gap={8} aria-live="polite">
      <FailureNotice error={tap.failure} />
      {tap.phase === 'idle' ? (
        <Button kind={kind} icon={Nfc} label={label} onPress={tap.begin} />
      ) : (
        <>
          <Notice tone="primary" icon={Nfc} text={t.phases[tap.phase]} />
          <Button
            kind="secondary"
            label={t.stopScan}
            isBusy={tap.phase === 'exchanging'}
            onPress={tap.stop}
          />
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  halo: {
    width: 220,
    height: 220,
    marginVertical: 12,
    borderRadius: 110,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: {
    width: 190,
    height: 120,
    justifyContent: 'space-between',
    transform: [{ rotate: '-8deg' }],
  },
});
