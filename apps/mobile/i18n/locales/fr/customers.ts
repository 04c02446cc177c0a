import type { Translation } from '../../catalogue';
import type { customers as english } from '../en/customers';

export const customers: Translation<typeof english> = {};
