export const CATEGORIES = [
  'cafe',
  'restaurant',
  'bakery',
  'bar',
  'grocery',
  'beauty',
  'fitness',
  'fashion',
  'books',
  'health',
  'services',
  'other',
] as const;
export type Category = (typeof CATEGORIES)[number];
