import type { Fine } from '@city/contract';
import { boundsAround, type Point } from '@city/domain';
import { useMemo } from 'react';
import { Image, View } from 'react-native';
import { api, downloadOnce, NotLoaded, task, type Services } from '../../api/index.ts';
import { useTexts } from '../../i18n/index.ts';
import { ListRow, MapCard, metrics, RowGroup, Section, ZoneSign } from '../../ui/index.ts';
import { photoPlace } from '../files/index.ts';
import { pageTexts } from './page-texts.ts';

const STREET_DEGREES = 0.004;

const findPhoto = ({ client, device }: Services, id: string, signal: AbortSignal) =>
  downloadOnce(device, photoPlace({ id }), () =>
    client.download('GET /v1/fines/:id/photo', { params: { id } }, { type: 'jpeg', signal }),
  );

const { useFinePhotoQuery } = api.injectEndpoints({
  endpoints: (build) => ({ finePhoto: build.query(task(findPhoto)) }),
});

/** Where a fine was issued, and what the camera saw. */
export function Scene({ fine: { id, place, zoneId, point, hasPhoto } }: { fine: Fine }) {
  return (
    <Section title={useTexts(pageTexts).where}>
      <RowGroup>
        <ListRow
          leading={zoneId ? <ZoneSign code={zoneId} /> : undefined}
          title={useTexts(place)}
        />
      </RowGroup>
      {point && <PointMap {...point} />}
      {hasPhoto && <Photo fineId={id} />}
    </Section>
  );
}

/** It takes no touches, so that a finger on it scrolls the screen. */
function PointMap({ latitude, longitude }: Point) {
  const view = useMemo(() => {
    const point = { latitude, longitude };
    return {
      camera: boundsAround(point, STREET_DEGREES),
      pins: [{ id: 'fine', point, label: '' }],
    };
  }, [latitude, longitude]);
  return (
    <View style={{ height: 160, pointerEvents: 'none' }}>
      <MapCard {...view} label={useTexts(pageTexts).map} selectedPinId="fine" />
    </View>
  );
}

function Photo({ fineId }: { fineId: string }) {
  const t = useTexts(pageTexts);
  const { currentData: uri, error, refetch } = useFinePhotoQuery(fineId, { refetchOnFocus: false });
  if (!uri) {
    return (
      <RowGroup>
        <NotLoaded asRow error={error} onRetry={refetch} />
      </RowGroup>
    );
  }
  return (
    <Image
      aria-label={t.photo}
      source={{ uri }}
      resizeMode="contain"
      style={{ width: '100%', aspectRatio: 8 / 5, borderRadius: metrics.cardRadius }}
    />
  );
}
