import type { Translation } from '../../catalogue';
import type { businessPage as english } from '../en/businessPage';

export const businessPage: Translation<typeof english> = {};
