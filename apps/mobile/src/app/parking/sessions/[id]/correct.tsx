import { deferredScreen } from '../../../../defer.tsx';

export default deferredScreen(({ CorrectionScreen }) => <CorrectionScreen />);
