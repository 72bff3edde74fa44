export * from './explanations.ts';
export * from './failure.ts';
export * from './locale.ts';
export * from './palettes.ts';
export * from './queries.ts';
export * from './server-clock.ts';
export * from './status-tones.ts';
export * from './transport.ts';
