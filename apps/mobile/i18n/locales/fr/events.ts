import type { Translation } from '../../catalogue';
import type { events as english } from '../en/events';

export const events: Translation<typeof english> = {
  title: 'Événements',
  unlimited: 'Places illimitées',
  slotsLeft: {
    one: 'Il reste %{left} sur %{count} place',
    other: 'Il reste %{left} sur %{count} places',
  },
  claimed: 'Réservations : %{total}',
  status: {
    scheduled: 'Début : %{time}',
    live: 'En cours · fin : %{time}',
    full: 'Complet · fin : %{time}',
    ended: 'Terminé : %{time}',
  },
  claim: {
    action: 'Réserver',
    actionFor: 'Réserver : %{title}',
    showCode: 'Voir le code',
    used: 'Récupéré',
    show: 'Présentez ce code chez %{name}',
    terms: 'Il ne coûte aucun point et sert une fois, dans tout établissement, jusqu’au %{time}.',
    pinned: 'Votre place chez %{name} · jusqu’au %{time}',
    enjoy: 'Récupéré. Profitez-en !',
    closed: 'Ce code n’est plus valable',
  },
  empty: 'Aucun événement',
  emptyHint:
    'Un événement en cours met votre repère en avant sur la carte, et vos clients sont prévenus de son début.',
  editNamed: 'Modifier %{title}',
  deleteNamed: 'Supprimer %{title}',
  end: {
    action: 'Terminer',
    question: 'Terminer « %{title} » maintenant ?',
    effect:
      'Plus personne ne pourra réserver. Les codes de plus de 15 minutes expirent, et tous les détenteurs d’un code sont prévenus.',
  },
  delete: {
    action: 'Supprimer l’événement',
    question: 'Supprimer « %{title} » ?',
    effect: 'Les codes inutilisés expirent aussitôt, et leurs détenteurs sont prévenus.',
  },
  form: {
    new: 'Nouvel événement',
    edit: 'Modifier l’événement',
    title: 'Titre',
    starts: 'Début',
    ends: 'Fin',
    slots: 'Places',
    slotsHint: 'Premier arrivé, premier servi. Laissez vide pour ne pas limiter.',
    reward: 'Récompense',
    rewardHint: 'Réserver ne coûte aucun point. Une récompense réservée à un niveau le reste.',
    noReward: 'Aucune',
  },
};
