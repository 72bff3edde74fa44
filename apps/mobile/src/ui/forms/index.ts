// Apart from the rest of ui/, so that Home's script holds no form library.
export { TextField } from './text-field.tsx';
export { textRule } from './text-rule.ts';
