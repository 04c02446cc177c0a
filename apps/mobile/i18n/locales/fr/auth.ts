import type { Translation } from '../../catalogue';
import type { auth as english } from '../en/auth';

export const auth: Translation<typeof english> = {
  welcome: {
    title: 'Une seule carte pour tous vos commerces',
    earn: 'Cumulez avec un seul code',
    earnHint: 'Montrez-le en caisse, même hors ligne.',
    redeem: 'Échangez d’un geste',
    redeemHint: 'Chaque commerce garde vos points pour ses récompenses.',
    discover: 'Découvrez le quartier',
    discoverHint: 'Les commerces et leurs événements, sur une carte.',
  },
  signIn: 'Se connecter',
  signInTitle: 'Bon retour',
  signInHint: 'Votre carte et vos points vous attendent.',
  signUp: 'Créer un compte',
  signUpTitle: 'Obtenez votre carte',
  signUpHint: 'Elle est gratuite et prête à être scannée.',
  haveAccount: 'J’ai déjà un compte',
  noAccount: 'Première visite ? Obtenez votre carte',
  email: 'E-mail',
  password: 'Mot de passe',
  newPasswordHint: 'Au moins 8 caractères.',
  displayName: 'Nom affiché',
  displayNameHint: 'Visible sur votre carte et par les commerces que vous visitez.',
  demo: {
    title: 'Essayer un compte de démo',
    hint: 'Ces personnes et leurs commerces sont inventés.',
    customer: 'Client de démo',
    owner: 'Propriétaire de démo',
    staff: 'Employé de démo',
  },
};
