import type { Translation } from '../../catalogue';
import type { privacy as english } from '../en/privacy';

export const privacy: Translation<typeof english> = {};
