import type { Translation } from '../../catalogue';
import type { analytics as english } from '../en/analytics';

export const analytics: Translation<typeof english> = {};
