export * from './build';
export * from './language';
export * from './messages';
export * from './program';
export * from './run';
