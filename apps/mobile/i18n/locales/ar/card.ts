import type { Translation } from '../../catalogue';
import type { card as english } from '../en/card';

export const card: Translation<typeof english> = {};
