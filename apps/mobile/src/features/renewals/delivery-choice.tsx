import type { Delivery } from '@city/contract';
import { DELIVERY_METHODS, DELIVERY_NAMES, deliveryFeeFils, type RenewedCard } from '@city/domain';
import { useState } from 'react';
import { Loaded } from '../../api/index.ts';
import { commonTexts, useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import { ChoiceRow, LinkButton, RowGroup, Section } from '../../ui/index.ts';
import { useFeesQuery } from '../fees/index.ts';
import { AddressRow } from './address-row.tsx';
import { AddressSheet } from './address-sheet.tsx';
import { texts } from './texts.ts';

interface Props {
  card: RenewedCard;
  delivery: Delivery;
  onChange: (delivery: Delivery) => void;
}

export function DeliveryChoice({ card, delivery, onChange }: Props) {
  const t = useTexts(texts);
  const common = useTexts(commonTexts);
  const locale = useLocale();
  const { money } = useFormat();
  const feesQuery = useFeesQuery();
  const [isAddressing, setIsAddressing] = useState(false);
  const askForAddress = () => setIsAddressing(true);
  const price = (fils: number) => (fils > 0 ? money(fils) : t.free);
  return (
    <Section title={t.delivery}>
      <Loaded query={feesQuery}>
        {(fees) => (
          <RowGroup role="radiogroup" aria-label={t.delivery}>
            {DELIVERY_METHODS.map((method) => (
              <ChoiceRow
                key={method}
                title={DELIVERY_NAMES[method][locale]}
                detail={`${price(deliveryFeeFils(card, method, fees))} · ${t.deliveryHints[method]}`}
                isChosen={method === delivery.method}
                onPress={method === 'courier' ? askForAddress : () => onChange({ method })}
              />
            ))}
          </RowGroup>
        )}
      </Loaded>
      {delivery.method === 'courier' && (
        <RowGroup>
          <AddressRow
            {...delivery}
            trailing={
              <LinkButton
                label={common.change}
                spokenLabel={t.changeAddress}
                onPress={askForAddress}
              />
            }
          />
        </RowGroup>
      )}
      <AddressSheet
        saved={delivery.method === 'courier' ? delivery : undefined}
        isOpen={isAddressing}
        onSave={(destination) => onChange({ method: 'courier', ...destination })}
        onClose={() => setIsAddressing(false)}
      />
    </Section>
  );
}
