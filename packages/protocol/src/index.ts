export * from './build';
export * from './documentation';
export * from './language';
export * from './messages';
export * from './program';
export * from './run';
export * from './watch';
