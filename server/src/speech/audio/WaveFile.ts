import { createRequire } from 'node:module';

// wavefile is a UMD bundle. Node's `import` finds no named export in it, and Vitest's no default export.
export const { WaveFile }: typeof import('wavefile') = createRequire(import.meta.url)('wavefile');
