import type { Translation } from '../../catalogue';
import type { rewards as english } from '../en/rewards';

export const rewards: Translation<typeof english> = {};
