import type { Fine } from '@city/contract';
import { linkTo, MAX_LINES, needsRenewing } from '@city/domain';
import IdCard from 'lucide-react-native/icons/id-card';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useNow } from '../../api/index.ts';
import { useFormat, useLocale, useTexts } from '../../i18n/index.ts';
import {
  Column,
  Icon,
  MessageCard,
  Notice,
  Row,
  RowGroup,
  Section,
  Touchable,
  useLinkParam,
} from '../../ui/index.ts';
import { useHome } from '../dashboard/index.ts';
import { FineRow } from './fine-row.tsx';
import { listTexts } from './list-texts.ts';

/** As many as one payment holds are ticked, until the user chooses. */
export function useTicks(fines: Fine[]) {
  const [chosenIds, setChosenIds] = useLinkParam('ticked');
  const ticked = fines.filter(({ id }) => chosenIds?.includes(id) ?? true).slice(0, MAX_LINES);
  const toggle = (fine: Fine) => {
    const next = ticked.includes(fine)
      ? ticked.filter((other) => other !== fine)
      : [...ticked, fine];
    setChosenIds(next.map(({ id }) => id).join('_') || 'none');
  };
  return { ticked, toggle };
}

export function FinesToPay({
  fines,
  ticked,
  toggle,
}: { fines: Fine[] } & ReturnType<typeof useTicks>) {
  const t = useTexts(listTexts);
  const locale = useLocale();
  const { dateTime, list } = useFormat();
  const now = useNow();
  const { licenceExpiry, openRenewalId } = useHome() ?? {};

  function tickFor(fine: Fine) {
    const isTicked = ticked.includes(fine);
    return (
      <Touchable
        role="checkbox"
        aria-checked={isTicked}
        aria-label={t.include(list([fine.description[locale], dateTime(fine.issuedAt)]))}
        disabled={!isTicked && ticked.length === MAX_LINES}
        onPress={() => toggle(fine)}
        style={{ alignItems: 'center', marginStart: -12 }}
      >
        <Icon
          of={isTicked ? SquareCheck : Square}
          color={isTicked ? 'primary' : 'fieldLine'}
          size={26}
        />
      </Touchable>
    );
  }

  return (
    <Section title={t.toPay}>
      {fines.length > MAX_LINES && <Notice tone="primary" text={t.tooMany} />}
      <RowGroup>
        {fines.map((fine) => (
          <Row key={fine.id} gap={0}>
            {tickFor(fine)}
            <Column grow>
              <FineRow fine={fine} />
            </Column>
          </Row>
        ))}
      </RowGroup>
      {licenceExpiry && !openRenewalId && needsRenewing(licenceExpiry, now) ? (
        <MessageCard
          icon={IdCard}
          tone="primary"
          title={t.payAndRenew}
          hint={t.holdsUpLicence}
          link={linkTo('/licence')}
        />
      ) : null}
    </Section>
  );
}
