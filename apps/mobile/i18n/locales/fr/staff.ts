import type { Translation } from '../../catalogue';
import type { staff as english } from '../en/staff';

export const staff: Translation<typeof english> = {};
