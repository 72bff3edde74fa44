export { PlateFields, usePlateRules } from './plate-fields.tsx';
