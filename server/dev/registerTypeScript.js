// Loaded with `node --import`. Worker threads inherit that flag, so they too can load TypeScript modules.
import { register } from 'tsx/esm/api';

register();
