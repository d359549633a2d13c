import { TextEncoder } from 'node:util';

// Hermes and browsers have it, and jsdom does not.
Object.assign(globalThis, { TextEncoder });
