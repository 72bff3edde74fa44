import type { PermitOffer } from '@city/contract';
import {
  isConcession,
  PERMIT_HOLDERS,
  PERMIT_NAMES,
  permitDocuments,
  type PermitType,
} from '@city/domain';
import { useFormat, useLocale, useTexts } from '../../../i18n/index.ts';
import { Button, ChoiceRow, Notice, RowGroup } from '../../../ui/index.ts';
import { applyTexts } from './apply-texts.ts';
import { texts } from '../texts.ts';

interface Props {
  offers: PermitOffer[];
  value: PermitType | undefined;
  onChange: (type: PermitType) => void;
  onCheckAgain: () => unknown;
}

/** The types that the user may have, and why the others are absent. */
export function TypeChoice({ offers, value, onChange, onCheckAgain }: Props) {
  const t = useTexts(applyTexts);
  const general = useTexts(texts);
  const locale = useLocale();
  const { money, months, list } = useFormat();

  function describe({ type, feeFils, termMonths }: PermitOffer) {
    const terms = [
      feeFils > 0 ? money(feeFils) : general.free,
      months(termMonths),
      isConcession(type) ? general.allZones : t.oneZone,
    ];
    // Once a type is chosen, the rest of the form needs the room.
    if (value) return terms.join(' · ');
    const documents = list(permitDocuments(type).map((name) => name[locale]));
    return [PERMIT_HOLDERS[type][locale], terms.join(' · '), t.needs(documents)].join('\n');
  }

  const available = offers.filter(({ isEligible }) => isEligible);
  const reasons = offers.flatMap(({ type, isEligible }) =>
    isEligible === false && isConcession(type) ? [t.notOffered[type]] : [],
  );
  return (
    <>
      {/* First, or someone who is owed a free permit sees only those that cost money. */}
      {offers.some(({ isEligible }) => isEligible === null) && (
        <>
          <Notice tone="warning" text={t.notChecked} />
          <Button kind="secondary" label={t.checkAgain} onPress={onCheckAgain} />
        </>
      )}
      {available.length > 0 && (
        <RowGroup role="radiogroup" aria-label={t.type}>
          {available.map((offer) => (
            <ChoiceRow
              key={offer.type}
              title={PERMIT_NAMES[offer.type][locale]}
              detail={describe(offer)}
              isChosen={offer.type === value}
              onPress={() => onChange(offer.type)}
            />
          ))}
        </RowGroup>
      )}
      {reasons.length > 0 && !(value && isConcession(value)) && (
        <Notice
          tone="muted"
          text={`${reasons.length > 1 ? t.notOffered.both : reasons[0]} ${t.ifWrong}`}
        />
      )}
    </>
  );
}
