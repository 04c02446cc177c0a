import type { Translation } from '../../catalogue';
import type { reviews as english } from '../en/reviews';

export const reviews: Translation<typeof english> = {};
