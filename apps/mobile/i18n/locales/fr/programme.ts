import type { Translation } from '../../catalogue';
import type { programme as english } from '../en/programme';

export const programme: Translation<typeof english> = {};
