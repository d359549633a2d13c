export type { ColorName, Colors } from './colors';
export * from './metrics';
export * from './theme';
export * from './tone';
