import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { commonTexts, useTexts } from '../../i18n/index.ts';
import {
  Button,
  ChoiceRow,
  IconTile,
  LinkButton,
  ListRow,
  PlateView,
  RowGroup,
  Sheet,
} from '../../ui/index.ts';
import { FirstVehicle } from './first-vehicle.tsx';
import { texts } from './texts.ts';
import type { VehicleChoice } from './use-vehicle-choice.ts';
import { vehicleName } from './vehicle-rows.tsx';

export function VehicleChoiceRow({
  choice: { query, vehicle, choose, addAnother },
}: {
  choice: VehicleChoice;
}) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeAnd = (next?: () => void) => () => {
    setIsChoosing(false);
    next?.();
  };

  if (!query.data?.length) {
    return (
      <Loaded query={query} asRow>
        {() => <FirstVehicle onAdded={choose} onAddAnother={addAnother} />}
      </Loaded>
    );
  }
  return (
    <>
      {vehicle ? (
        <ListRow
          leading={<PlateView plate={vehicle.plate} large />}
          detail={vehicleName(vehicle)}
          trailing={
            <LinkButton
              label={common.change}
              spokenLabel={t.change}
              onPress={() => setIsChoosing(true)}
            />
          }
        />
      ) : (
        <ListRow
          leading={<IconTile of={CarFront} tone="warning" />}
          title={t.choose}
          detail={t.noLongerListed}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing && (
        <Sheet title={t.choose} onClose={closeAnd()}>
          <RowGroup role="radiogroup" aria-label={t.choose}>
            {query.data.map((option) => (
              <ChoiceRow
                key={option.id}
                leading={<PlateView plate={option.plate} />}
                title={vehicleName(option)}
                isChosen={option.id === vehicle?.id}
                onPress={closeAnd(() => choose(option.id))}
              />
            ))}
          </RowGroup>
          <Button kind="secondary" icon={Plus} label={t.add} onPress={closeAnd(addAnother)} />
        </Sheet>
      )}
    </>
  );
}
