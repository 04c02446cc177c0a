import { buildStale } from './lib/builds';
import { exitOnSignals } from './lib/processes';

exitOnSignals();
await buildStale();
