import { boundsAround, CITY_CENTRE, isInEmirate, type Point } from '@city/domain';
import { useState } from 'react';
import { FailureNotice } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { Button, Sheet, Text } from '../../ui/index.ts';
import { formTexts } from './form-texts.ts';
import { PinMap, streetView } from './pin-map.tsx';

const CITY_VIEW = boundsAround(CITY_CENTRE, 0.06);

interface Props {
  start: Point | undefined;
  onConfirm: (point: Point) => void;
  onClose: () => void;
}

export function PinSheet({ start, onConfirm, onClose }: Props) {
  const t = useTexts(formTexts);
  const [camera] = useState(start ? streetView(start) : CITY_VIEW);
  const [pin, setPin] = useState(start);
  const isOutside = pin !== undefined && !isInEmirate(pin);
  const confirm = () => {
    if (pin) onConfirm(pin);
    onClose();
  };
  return (
    <Sheet tall title={t.placePin} onClose={onClose}>
      <Text color="muted">{t.pinHint}</Text>
      <PinMap camera={camera} point={pin} onPressPoint={setPin} />
      {isOutside && <FailureNotice error={{ code: 'outsideCity' }} />}
      <Button label={t.confirmPin} isDisabled={!pin || isOutside} onPress={confirm} />
    </Sheet>
  );
}
