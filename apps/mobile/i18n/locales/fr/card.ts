import type { Translation } from '../../catalogue';
import type { card as english } from '../en/card';

export const card: Translation<typeof english> = {
  title: 'Imprimer la carte',
  qr: 'Code QR de votre carte',
  sizeHint:
    '85,6 × 54 mm, comme une carte bancaire. Imprimez le PDF en taille réelle et présentez-le à la place du téléphone.',
  pdf: 'Enregistrer en PDF',
  png: 'Enregistrer en PNG',
  share: 'Partager',
  inPhotos: 'Enregistrée dans vos photos',
  downloaded: 'Carte téléchargée',
  denied:
    'L’application ne peut pas ajouter de photos. Autorisez-la dans les réglages, ou partagez la carte.',
  failed: 'La carte n’a pas pu être enregistrée. Réessayez.',
  replace: 'Remplacer ma carte',
  replaceTitle: 'Remplacer votre carte\u00a0?',
  replaceHint:
    'Vous recevrez un nouveau QR et un nouveau code. Les cartes imprimées ou enregistrées ne fonctionneront plus. Vous gardez vos points et votre niveau.',
  replaceConfirm: 'Remplacer la carte',
  replaced: 'Votre nouvelle carte est prête. L’ancienne ne fonctionne plus.',
};
