import { plateKey, plateText, type Plate } from '@city/domain';
import { useTexts } from '../../i18n/index.ts';
import {
  LinkButton,
  ListRow,
  Notice,
  PlateView,
  RowGroup,
  Section,
  Skeleton,
} from '../../ui/index.ts';
import { useProfile } from '../auth/index.ts';
import { useVehicleOffersQuery } from './queries.ts';
import { texts } from './texts.ts';

/** The vehicles that the registry lists for the user. Typing a plate works without them. */
export function VehicleOffers({ onAdd }: { onAdd: (plate: Plate) => unknown }) {
  const t = useTexts(texts);
  const hasEmiratesId = useProfile().nationalId !== null;
  const { data: offers, isError } = useVehicleOffersQuery(undefined, { skip: !hasEmiratesId });

  if (!hasEmiratesId) return <Notice tone="primary" text={t.offersNeedEmiratesId} />;
  if (!offers) return isError ? <Notice tone="warning" text={t.offersUnavailable} /> : <Skeleton />;
  if (offers.length === 0) return null;
  return (
    <Section title={t.registeredToYou}>
      <RowGroup>
        {offers.map(({ plate, make }) => (
          <ListRow
            key={plateKey(plate)}
            leading={<PlateView plate={plate} />}
            detail={make}
            trailing={
              <LinkButton
                label={t.addOffer}
                spokenLabel={`${t.addOffer} ${plateText(plate)}`}
                onPress={() => onAdd(plate)}
              />
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
