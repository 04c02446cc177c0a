import type { Translation } from '../../catalogue';
import type { balances as english } from '../en/balances';

export const balances: Translation<typeof english> = {};
