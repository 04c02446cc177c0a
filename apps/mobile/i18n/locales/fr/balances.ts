import type { Translation } from '../../catalogue';
import type { balances as english } from '../en/balances';

export const balances: Translation<typeof english> = {
  title: 'Vos points',
  empty: 'Faites scanner votre code dans un commerce participant pour commencer',
  findShops: 'Trouver des commerces',
  updated: 'Dernière mise à jour : %{when}',
  closed: 'Ce commerce a fermé',
  noRewards: 'Pas encore de récompense pour votre niveau',
  rewardsReady: {
    one: '%{count} récompense prête',
    other: '%{count} récompenses prêtes',
  },
  id: {
    qr: 'Votre code QR',
    enlarge: 'Afficher le code QR en plein écran',
    print: 'Imprimer la carte',
    toNextTier: 'Encore %{visits} pour le niveau %{tier}',
    topTier: 'Niveau maximal',
  },
  tiers: {
    title: 'Les niveaux',
    intro:
      'Vos visites dans tous les commerces comptent pour un seul niveau, qui multiplie partout les points gagnés.',
    fromStart: 'Dès le départ',
    yours: 'Votre niveau',
    visitRule:
      'Les scans faits à moins de %{hours} heures d’écart dans un même commerce rapportent tous des points, mais comptent pour une visite.',
  },
  search: {
    open: 'Rechercher vos commerces',
    close: 'Fermer la recherche',
    none: 'Aucun de vos commerces ne correspond',
    showAll: 'Tout afficher',
  },
  sort: {
    title: 'Trier par',
    recent: 'Les plus récents',
    nearest: 'Les plus proches',
    points: 'Le plus de points',
    reward: 'Au plus près d’une récompense',
    noPosition: 'Activez la localisation pour trier par distance.',
  },
  news: {
    moved: '%{points} chez %{shop}',
    rewardReady: '%{reward} vous attend',
    newTier: 'Niveau %{tier} atteint !',
    newTierHint: 'Vous gagnez désormais %{multiplier} les points partout.',
  },
  history: {
    title: 'Historique des points',
    balance: 'Solde',
    balanceAfter: 'Solde ensuite : %{points}',
    earned: 'Gagnés : %{points}',
    spent: 'Dépensés : %{points}',
    setAside: 'Réservés : %{points}',
    boost: '%{factor} bonus',
    award: 'Achat',
    reward: 'Récompense',
    redeemedAt: 'Utilisée à %{branch}',
    undone: 'Attribution annulée',
    added: 'Ajouté par le commerce',
    removed: 'Retiré par le commerce',
    closing: 'Compte fermé',
    by: 'par %{name}',
    empty: 'Pas encore de points ici',
    emptyHint: 'Le premier scan en caisse ouvre cet historique.',
  },
  adjust: {
    title: 'Ajuster les points',
    points: 'Points',
    pointsHint: 'Mettez un signe moins pour retirer des points.',
    reason: 'Motif',
    reasonHint: 'Le client le verra dans son historique.',
    saved: 'Le solde est maintenant de %{points}',
    alreadySaved:
      'Votre première tentative a bien été enregistrée. Fermez ce formulaire et vérifiez l’historique.',
  },
};
