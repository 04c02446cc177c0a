import type { Translation } from '../../catalogue';
import type { discover as english } from '../en/discover';

export const discover: Translation<typeof english> = {};
