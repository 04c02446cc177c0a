import type { RewardIcon } from '@loyalty/shared/contracts/rewards';
import BookOpen from 'lucide-react-native/icons/book-open';
import CakeSlice from 'lucide-react-native/icons/cake-slice';
import Coffee from 'lucide-react-native/icons/coffee';
import Croissant from 'lucide-react-native/icons/croissant';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Gift from 'lucide-react-native/icons/gift';
import IceCreamCone from 'lucide-react-native/icons/ice-cream-cone';
import Percent from 'lucide-react-native/icons/percent';
import Pizza from 'lucide-react-native/icons/pizza';
import Scissors from 'lucide-react-native/icons/scissors';
import Shirt from 'lucide-react-native/icons/shirt';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import Utensils from 'lucide-react-native/icons/utensils';
import type { IconSource } from '@/components/ui';

export const REWARD_GLYPHS: Readonly<Record<RewardIcon, IconSource>> = {
  gift: Gift,
  coffee: Coffee,
  drink: CupSoda,
  pastry: Croissant,
  cake: CakeSlice,
  meal: Utensils,
  pizza: Pizza,
  iceCream: IceCreamCone,
  basket: ShoppingBasket,
  scissors: Scissors,
  sparkles: Sparkles,
  dumbbell: Dumbbell,
  shirt: Shirt,
  book: BookOpen,
  percent: Percent,
  ticket: Ticket,
};
