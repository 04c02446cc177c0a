import type { Translation } from '../../catalogue';
import type { business as english } from '../en/business';

export const business: Translation<typeof english> = {
  name: 'Nom du commerce',
  description: 'Description (facultative)',
  branches: 'Établissements',
  firstBranch: 'Établissement principal',
  branchName: 'Nom de l’établissement',
  address: 'Adresse',
  addressHint: 'Indiquez la ville. Sans votre position, le repère est placé au centre-ville.',
  useMyPosition: 'Utiliser ma position',
  pinned: 'Le repère est là où vous êtes.',
  position: {
    denied: 'La localisation est refusée. Autorisez-la dans les réglages, ou continuez avec l’adresse.',
    unavailable: 'Position introuvable. Réessayez, ou continuez avec l’adresse.',
  },
  addBranch: 'Ajouter un établissement',
  removeBranch: 'Retirer cet établissement',
  plan: 'Formule',
  plans: {
    starter: 'Starter',
    growth: 'Croissance',
    multi: 'Multi',
  },
  caps: 'Établissements : %{branches} · Employés : %{staff}',
  unlimited: 'Établissements et employés illimités',
  trialHint: 'Les 30 premiers jours sont gratuits, sans carte bancaire.',
  start: 'Commencer l’essai gratuit',
  billing: 'Formule et facturation',
  status: {
    trial: 'Essai',
    active: 'Active',
    past_due: 'Impayée',
    canceled: 'Résiliée',
  },
  trialEnds: 'Votre essai se termine le %{date}.',
  lapsed:
    'Les points et les nouveaux événements sont suspendus depuis le %{date}. Les clients peuvent toujours utiliser leurs points.',
  noCheckout: 'Le paiement et le changement de formule ne sont pas encore disponibles dans l’application.',
};
