import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { BrowserRouter } from 'react-router';
import { store } from './api/index.ts';
import { StaffGate } from './features/staff/index.ts';
import { SECTIONS } from './sections.ts';
import { Appearance, CrashBoundary } from './ui/index.ts';

createRoot(document.getElementById('root') as HTMLElement).render(
  <Provider store={store}>
    <BrowserRouter>
      <Appearance>
        <CrashBoundary restartAt="/">
          <StaffGate sections={SECTIONS} />
        </CrashBoundary>
      </Appearance>
    </BrowserRouter>
  </Provider>,
);
