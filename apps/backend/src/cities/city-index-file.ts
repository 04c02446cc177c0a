import { join } from 'node:path';
import { BACKEND_DIR } from '../paths';

export const CITY_INDEX_FILE = join(BACKEND_DIR, 'generated/cities.bin');
