import type { Translation } from '../../catalogue';
import type { notifications as english } from '../en/notifications';

export const notifications: Translation<typeof english> = {
  says: {
    event_live: 'En ce moment : %{subject}',
    event_withdrawn: 'Terminé plus tôt que prévu : %{subject}',
    card_spent: 'Obtenu avec votre carte : %{subject}',
    promotion: '%{subject}',
  },
  new: 'Nouveau',
  empty: 'Rien pour l’instant',
  emptyHint:
    'Les événements et les offres de vos favoris et des commerces où vous avez des points s’affichent ici.',
  discover: 'Trouver des commerces',
  offer:
    'Les places partent vite. Votre téléphone peut vous prévenir quand un événement commence dans vos commerces.',
  allow: 'Autoriser les notifications',
};
