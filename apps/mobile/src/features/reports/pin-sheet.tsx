import {
  boundsAround,
  CITY_CENTRE,
  HEADING_NAMES,
  isInEmirate,
  movePoint,
  type Point,
} from '@city/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { FailureNotice } from '../../api/index.ts';
import { useFormat, useIsRightToLeft, useLocale, useTexts } from '../../i18n/index.ts';
import { Button, IconButton, Row, SearchField, Sheet, Text, useTextScale } from '../../ui/index.ts';
import { formTexts } from './form-texts.ts';
import { LandmarkList, PlaceInWords } from './landmarks.tsx';
import { PinMap, streetView } from './pin-map.tsx';

const CITY_VIEW = boundsAround(CITY_CENTRE, 0.06);
const NUDGE_METRES = 50;
/** Room for a notice of two lines. */
const CAPTION_HEIGHT = 68;
const ARROWS = [
  ['west', ArrowLeft],
  ['north', ArrowUp],
  ['south', ArrowDown],
  ['east', ArrowRight],
] as const;

interface Props {
  start: Point | undefined;
  onConfirm: (point: Point) => void;
  onClose: () => void;
}

/** A tap places the pin. So do a search and the arrows, which a keyboard or a screen reader can use. */
export function PinSheet({ start, onConfirm, onClose }: Props) {
  const t = useTexts(formTexts);
  const captionHeight = CAPTION_HEIGHT * useTextScale();
  const [camera, setCamera] = useState(start ? streetView(start) : CITY_VIEW);
  const [pin, setPin] = useState(start);
  const [typed, setTyped] = useState('');
  const isOutside = pin !== undefined && !isInEmirate(pin);

  const goTo = (point: Point) => {
    Keyboard.dismiss();
    setTyped('');
    setPin(point);
    setCamera(streetView(point));
  };
  const confirm = () => {
    if (pin) onConfirm(pin);
    onClose();
  };

  return (
    <Sheet tall title={t.placePin} onClose={onClose}>
      <SearchField label={t.searchPlace} value={typed} onChange={setTyped} />
      {typed ? (
        <LandmarkList typed={typed} onChoose={goTo} />
      ) : (
        <>
          <View style={{ flex: 1, minHeight: 140 }}>
            <PinMap camera={camera} point={pin} onPressPoint={setPin} />
          </View>
          {/* Its height ignores its words: a map that shrank could lose the pin over its edge. */}
          <ScrollView
            style={{ flexGrow: 0, height: captionHeight }}
            contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
            alwaysBounceVertical={false}
          >
            {!pin && <Text variant="caption">{t.pinHint}</Text>}
            {isOutside ? (
              <FailureNotice error={{ code: 'outsideCity' }} />
            ) : (
              pin && <PlaceInWords point={pin} />
            )}
          </ScrollView>
          <Arrows pin={pin ?? CITY_CENTRE} onMove={goTo} />
          <Button label={t.confirmPin} isDisabled={!pin || isOutside} onPress={confirm} />
        </>
      )}
    </Sheet>
  );
}

function Arrows({ pin, onMove }: { pin: Point; onMove: (point: Point) => void }) {
  const t = useTexts(formTexts);
  const locale = useLocale();
  const step = useFormat().distance(NUDGE_METRES);
  // West is on the left in either language, as it is on the map.
  const flexDirection = useIsRightToLeft() ? 'row-reverse' : 'row';
  return (
    <Row style={{ flexDirection, justifyContent: 'center' }}>
      {ARROWS.map(([heading, icon]) => (
        <IconButton
          key={heading}
          icon={icon}
          label={t.nudge(step, HEADING_NAMES[heading][locale])}
          onPress={() => onMove(movePoint(pin, heading, NUDGE_METRES))}
        />
      ))}
    </Row>
  );
}
