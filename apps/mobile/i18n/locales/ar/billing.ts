import type { Translation } from '../../catalogue';
import type { billing as english } from '../en/billing';

export const billing: Translation<typeof english> = {};
