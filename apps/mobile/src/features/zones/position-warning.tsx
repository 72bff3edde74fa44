import type { Zone } from '@city/contract';
import { isClearlyOutside } from '@city/domain';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, Notice } from '../../ui/index.ts';
import { texts } from './texts.ts';
import type { Whereabouts } from './use-whereabouts.ts';

interface Props extends Whereabouts {
  zone: Zone | undefined;
  onChoose: (zoneId: string) => void;
}

/** It does not stop the payment, since people pay from their desk and for others. */
export function PositionWarning({ zone, fix, zoneHere, onChoose }: Props) {
  const t = useTexts(texts);
  const { code } = useFormat();
  if (!zone || !fix || !isClearlyOutside(zone.polygon, fix)) return null;
  return (
    <>
      <Notice tone="warning" icon={MapPinOff} text={t.outside(code(zone.id))} />
      {zoneHere && (
        <Button
          kind="secondary"
          label={t.switchTo(code(zoneHere.id))}
          onPress={() => onChoose(zoneHere.id)}
        />
      )}
    </>
  );
}
