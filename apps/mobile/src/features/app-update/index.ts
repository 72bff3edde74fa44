export { UpdateGate, updateSlice } from './update-gate.tsx';
