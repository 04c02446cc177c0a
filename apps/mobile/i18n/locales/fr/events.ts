import type { Translation } from '../../catalogue';
import type { events as english } from '../en/events';

export const events: Translation<typeof english> = {};
