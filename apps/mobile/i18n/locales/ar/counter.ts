import type { Translation } from '../../catalogue';
import type { counter as english } from '../en/counter';

export const counter: Translation<typeof english> = {};
