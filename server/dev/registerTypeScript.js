// Loaded with `node --import`. Worker threads inherit that flag, so they too can load TypeScript modules.
import { register as registerHooks } from 'node:module';
import { register as registerTsx } from 'tsx/esm/api';

registerTsx();
registerHooks('./loadPdfJsUnchanged.js', import.meta.url);
