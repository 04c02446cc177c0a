import type { Category } from '@loyalty/shared/rules/categories';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Store from 'lucide-react-native/icons/store';
import Utensils from 'lucide-react-native/icons/utensils';
import Wine from 'lucide-react-native/icons/wine';
import Wrench from 'lucide-react-native/icons/wrench';
import type { IconSource } from './Icon';

export const CATEGORY_ICONS: Readonly<Record<Category, IconSource>> = {
  cafe: Coffee,
  restaurant: Utensils,
  bakery: Croissant,
  bar: Wine,
  grocery: ShoppingBasket,
  beauty: Scissors,
  fitness: Dumbbell,
  fashion: Shirt,
  books: BookOpen,
  health: HeartPulse,
  services: Wrench,
  other: Store,
};
