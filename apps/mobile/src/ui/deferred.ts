export { Input } from './input.tsx';
export { List } from './list.tsx';
export { MapCard } from './map-card.tsx';
export { SearchField } from './search-field.tsx';
export { ConfirmSheet, Sheet } from './sheet.tsx';
export { Stepper } from './stepper.tsx';
export { Strip } from './strip.tsx';
export { TextField } from './text-field.tsx';
export { Timeline } from './timeline.tsx';
