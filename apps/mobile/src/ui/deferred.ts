export { List } from './list.tsx';
export { TextField } from './text-field.tsx';
