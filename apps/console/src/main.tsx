import { PartsContext } from '@city/client';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { store } from './api/index.ts';
import { parts } from './features.ts';
import { StaffGate } from './features/staff/index.ts';
import { Appearance, CrashBoundary } from './ui/index.ts';

createRoot(document.getElementById('root') as HTMLElement).render(
  <Provider store={store}>
    <BrowserRouter>
      <Appearance>
        <CrashBoundary restartAt="/">
          <PartsContext value={parts}>
            <StaffGate sections={parts.sections} />
          </PartsContext>
        </CrashBoundary>
      </Appearance>
    </BrowserRouter>
  </Provider>,
);
