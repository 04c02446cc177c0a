import type { Translation } from '../../catalogue';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {};
