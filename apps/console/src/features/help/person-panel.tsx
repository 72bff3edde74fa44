import { useTexts } from '@city/client';
import type { DeskPerson } from '@city/contract';
import { LANGUAGE_NAMES, plateKey, type Plate } from '@city/domain';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { Fact, Facts, Panel, PlateView } from '../../ui/index.ts';
import { texts } from './texts.ts';

/** Of a person by their id, or of a plate. */
export const timelineLink = (subject: string | Plate) =>
  `/desk/${typeof subject === 'string' ? subject : plateKey(subject)}`;

export function PlateLink({ plate }: { plate: Plate }) {
  return (
    <Anchor component={Link} to={timelineLink(plate)} underline="never">
      <PlateView plate={plate} />
    </Anchor>
  );
}

export function PersonPanel({ person }: { person: DeskPerson }) {
  const t = useTexts(texts);
  const name = useTexts(person.name);
  return (
    <Panel>
      <Anchor component={Link} to={timelineLink(person.id)} fw={600} fz="lg">
        {name}
      </Anchor>
      <Facts>
        <Fact label={t.account}>{t.levels[person.accountLevel]}</Fact>
        <Fact label={t.language}>{LANGUAGE_NAMES[person.locale]}</Fact>
        {person.vehicles.map(({ plate, isRegisteredOwner }) => (
          <Fact key={plateKey(plate)} label={isRegisteredOwner ? t.owner : t.added}>
            <PlateLink plate={plate} />
          </Fact>
        ))}
      </Facts>
    </Panel>
  );
}
