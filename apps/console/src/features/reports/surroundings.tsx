import { useFormat, useLocale, useTexts } from '@city/client';
import type { NearbyReport } from '@city/contract';
import { boundsAround, REPORT_STATUS_NAMES } from '@city/domain';
import { Anchor, Button, Checkbox, Group, Stack, Text } from '@mantine/core';
import { useMemo } from 'react';
import { Link, useNavigate } from 'react-router';
import { CityMap, Panel, PlateView } from '../../ui/index.ts';
import { useDesk } from '../cases/index.ts';
import type { OpenedReport } from './queries.ts';
import { texts } from './texts.ts';

const STREET_VIEW_DEGREES = 0.0015;

export function SurroundingsMap({ report, nearby }: Omit<OpenedReport, 'case'>) {
  const t = useTexts(texts);
  const navigate = useNavigate();
  const { linkTo } = useDesk();
  const camera = useMemo(() => boundsAround(report.point, STREET_VIEW_DEGREES), [report.point]);
  const pins = useMemo(
    () => [report, ...nearby].map(({ id, point, reference }) => ({ id, point, label: reference })),
    [report, nearby],
  );
  return (
    <CityMap
      label={t.position}
      camera={camera}
      pins={pins}
      selectedPinId={report.id}
      onPressPin={(id) => void navigate(linkTo(id))}
    />
  );
}

interface Props {
  nearby: NearbyReport[];
  chosenIds: string[];
  /** Absent once the case is closed. */
  onChoose?: (ids: string[]) => void;
}

export function NearbyReports({ nearby, chosenIds, onChoose }: Props) {
  const t = useTexts(texts);
  if (nearby.length === 0) return null;
  const toggle = (id: string) =>
    chosenIds.includes(id) ? chosenIds.filter((chosen) => chosen !== id) : [...chosenIds, id];
  return (
    <Panel title={t.nearby}>
      <Stack gap="xs" mah={260} style={{ overflow: 'auto' }}>
        {onChoose && (
          <Group justify="space-between" gap="xs">
            <Text c="dimmed">{t.nearbyHint}</Text>
            <Button size="xs" variant="light" onClick={() => onChoose(nearby.map(({ id }) => id))}>
              {t.tickAll}
            </Button>
          </Group>
        )}
        {nearby.map((report) => (
          <Group key={report.id} wrap="nowrap">
            {onChoose && (
              <Checkbox
                size="md"
                aria-label={t.closeToo(report.reference)}
                checked={chosenIds.includes(report.id)}
                onChange={() => onChoose(toggle(report.id))}
              />
            )}
            <NearbySummary report={report} />
            {report.plate && <PlateView plate={report.plate} />}
          </Group>
        ))}
      </Stack>
    </Panel>
  );
}

function NearbySummary({ report }: { report: NearbyReport }) {
  const locale = useLocale();
  const { code, dateTime, distance } = useFormat();
  const facts = [
    distance(report.distanceMetres),
    dateTime(report.seenAt ?? report.madeAt),
    REPORT_STATUS_NAMES[report.status][locale],
  ];
  return (
    <Stack gap={0} flex={1} miw={0}>
      <Group gap="xs">
        <Anchor component={Link} to={useDesk().linkTo(report.id)} fw={600} c="var(--primary)">
          {code(report.reference)}
        </Anchor>
        <Text c="dimmed">{facts.join(' · ')}</Text>
      </Group>
      <Text lineClamp={2}>
        <bdi>{report.description}</bdi>
      </Text>
    </Stack>
  );
}
