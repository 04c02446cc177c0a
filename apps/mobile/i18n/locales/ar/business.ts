import type { Translation } from '../../catalogue';
import type { business as english } from '../en/business';

export const business: Translation<typeof english> = {};
