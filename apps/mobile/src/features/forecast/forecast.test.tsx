import { addMs, comingHour, HOUR_MS } from '@city/domain';
import { render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createTestDevice } from '../../../../../test/screens/index.tsx';
import { serverNow } from '../../api/index.ts';
import { defineCopy } from '../../storage/index.ts';
import { createStore } from '../../store.ts';
import { ZoneForecast } from './index.ts';

const FULL_THROUGHOUT = /hour\. Nearly full from [\d:]+\.$/;

async function chartOfSaved(percents: number[], madeAt = serverNow()) {
  const store = createStore({ ...createTestDevice(), apiUrl: 'unreachable://server' });
  const forecasts = percents.map((predictedPct, ahead) => ({
    predictedPct,
    hourStart: addMs(comingHour(serverNow()), ahead * HOUR_MS).toISOString(),
  }));
  await store.dispatch((_dispatch, _getState, { storage }) =>
    storage.write(defineCopy('zoneForecast/{"params":{"zoneId":"Z1"}}'), {
      data: { madeAt: madeAt.toISOString(), forecasts },
      readAtMs: Date.now(),
    }),
  );

  await render(
    <Provider store={store}>
      <ZoneForecast zoneId="Z1" />
    </Provider>,
  );
  return screen.findByRole('img');
}

test('a saved forecast is charted with no server, and spoken as the hours at which its level changes', async () => {
  expect(await chartOfSaved([59, 60, 85, 86])).toHaveAccessibleName(
    /hour\. Quiet from [\d:]+\. Filling up from [\d:]+\. Nearly full from [\d:]+\. Prediction unavailable/,
  );
});

test('the chart of a forecast from the hour before ends where that forecast does', async () => {
  const madeAt = addMs(comingHour(serverNow()), -HOUR_MS);
  expect(await chartOfSaved(Array(23).fill(90), madeAt)).toHaveAccessibleName(FULL_THROUGHOUT);
});

test('a clock that is set back does not lengthen the chart', async () => {
  const madeAt = addMs(serverNow(), 100 * HOUR_MS);
  expect(await chartOfSaved(Array(24).fill(90), madeAt)).toHaveAccessibleName(FULL_THROUGHOUT);
});
