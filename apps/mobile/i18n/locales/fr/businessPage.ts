import type { Translation } from '../../catalogue';
import type { businessPage as english } from '../en/businessPage';

export const businessPage: Translation<typeof english> = {
  balance: 'Votre solde',
  boost: 'Points %{multiplier} jusqu’au %{time}',
  history: 'Historique',
  setAside: 'Réservés par des codes en cours : %{points}',
  firstPoints: 'Montrez votre carte au comptoir pour gagner vos premiers points.',
  rewards: 'Récompenses',
  noRewards: 'Pas encore de récompenses',
  noRewardsHint: 'Vos points sont conservés en attendant que ce commerce en ajoute.',
  branches: 'Établissements',
  branchCount: { one: '%{count} établissement', other: '%{count} établissements' },
  directions: 'Itinéraire vers %{name}',
  noMaps: 'Aucune application de cartes n’a pu être ouverte.',
  addFavourite: 'Ajouter aux favoris',
  removeFavourite: 'Retirer des favoris',
};
