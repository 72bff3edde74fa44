import { addMs, comingHour, HOUR_MS } from '@city/domain';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestDevice } from '../../../../../test/screens/index.tsx';
import { api, serverNow } from '../../api/index.ts';
import { createStore } from '../../store.ts';
import { ZoneForecast } from './index.ts';

test('the chart is spoken as the hours at which the level changes', async () => {
  const store = createStore({ ...createTestDevice(), apiUrl: 'unreachable://server' });
  const forecasts = [59, 60, 85, 86].map((predictedPct, ahead) => ({
    predictedPct,
    hourStart: addMs(comingHour(serverNow()), ahead * HOUR_MS).toISOString(),
  }));
  await store.dispatch(
    api.util.upsertQueryData(
      'zoneForecast',
      { params: { zoneId: 'Z1' } },
      { madeAt: serverNow().toISOString(), forecasts },
    ),
  );

  await render(
    <Provider store={store}>
      <ZoneForecast zoneId="Z1" />
    </Provider>,
  );
  expect(screen.getByRole('img')).toHaveAccessibleName(
    /hour\. Quiet from [\d:]+\. Filling up from [\d:]+\. Nearly full from [\d:]+\. Prediction unavailable/,
  );
});
