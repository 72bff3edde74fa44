import { useLocale, useTexts } from '@city/client';
import { Button, Group } from '@mantine/core';
import { Download, Map as MapIcon } from 'lucide-react';
import { Link } from 'react-router';
import { FailureNotice } from '../../api/index.ts';
import { useDesk } from '../cases/index.ts';
import { useExportReportsMutation } from './queries.ts';
import { texts } from './texts.ts';

const LOOK = { size: 'xs', variant: 'light' };

export function QueueTools() {
  const t = useTexts(texts);
  const locale = useLocale();
  const { filter, linkTo, showPane } = useDesk();
  const [exportReports, { error, isLoading }] = useExportReportsMutation();
  return (
    <>
      <Group gap="xs" grow>
        <Button
          {...LOOK}
          component={Link}
          to={linkTo()}
          onClick={showPane}
          leftSection={<MapIcon size="1rem" />}
        >
          {t.map}
        </Button>
        <Button
          {...LOOK}
          leftSection={<Download size="1rem" />}
          loading={isLoading}
          onClick={() => void exportReports({ query: { ...filter, locale } })}
        >
          {t.export}
        </Button>
      </Group>
      <FailureNotice error={error} />
    </>
  );
}
