import { canPlaceReport, isInEmirate } from '@city/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useEffect, useEffectEvent, useState } from 'react';
import { useController } from 'react-hook-form';
import { useDevice, type PositionReading } from '../../device/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Text, useSpokenChange } from '../../ui/index.ts';
import { formTexts } from './form-texts.ts';
import { PlacePreview } from './pin-map.tsx';
import { PinSheet } from './pin-sheet.tsx';
import type { Answers } from './unsent-report.ts';

function judge(reading: PositionReading | undefined) {
  if (reading?.status !== 'found') return { verdict: reading?.status ?? 'locating' } as const;
  if (!isInEmirate(reading.point)) return { verdict: 'outside' } as const;
  return { verdict: canPlaceReport(reading) ? 'exact' : 'rough', here: reading.point } as const;
}

/** A good fix places the report by itself. Anything less asks for a pin. */
export function PlaceField() {
  const t = useTexts(formTexts);
  const { position } = useDevice();
  const { value: point, onChange } = useController<Answers, 'point'>({ name: 'point' }).field;
  const [reading, setReading] = useState<PositionReading>();
  const [isPinning, setIsPinning] = useState(false);
  const { verdict, here } = judge(reading);
  useSpokenChange(point ? '' : t.positions[verdict]);

  const onReading = useEffectEvent((read: PositionReading) => {
    const judged = judge(read);
    setReading(read);
    if (!point && judged.verdict === 'exact') onChange(judged.here);
  });
  useEffect(() => void position.read().then((read) => onReading(read)), [position]);

  return (
    <>
      {point ? (
        <PlacePreview point={point} />
      ) : (
        <Text color="muted" aria-live="polite">
          {t.positions[verdict]}
        </Text>
      )}
      <Button
        kind="secondary"
        icon={MapPin}
        label={point ? t.movePin : t.placePin}
        onPress={() => setIsPinning(true)}
      />
      {isPinning && (
        <PinSheet start={point ?? here} onConfirm={onChange} onClose={() => setIsPinning(false)} />
      )}
    </>
  );
}
