import type { Zone } from '@city/contract';
import { destinationIn } from '@city/domain';
import Navigation from 'lucide-react-native/icons/navigation';
import { useState } from 'react';
import { useFormat, useTexts } from '../../i18n/index.ts';
import { Button, IconButton, Sheet, useIsTextLarge } from '../../ui/index.ts';
import { Navigators } from '../locations/index.ts';
import { texts } from './texts.ts';

/** Stands beside the main button, and gives up its words when that needs the room. */
export function ZoneDirections({ zone }: { zone: Zone }) {
  const t = useTexts(texts);
  const { code } = useFormat();
  const isTextLarge = useIsTextLarge();
  const [isOpen, setIsOpen] = useState(false);
  const action = { label: t.directions, onPress: () => setIsOpen(true) };
  return (
    <>
      {isTextLarge ? (
        <IconButton icon={Navigation} {...action} />
      ) : (
        <Button kind="secondary" {...action} />
      )}
      {isOpen && (
        <Sheet title={t.directionsTo(code(zone.id))} onClose={() => setIsOpen(false)}>
          <Navigators to={destinationIn(zone.polygon)} />
        </Sheet>
      )}
    </>
  );
}
