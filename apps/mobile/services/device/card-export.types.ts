import type { View } from 'react-native';
import type { CardLine } from '@/services/card/card-layout';

export type CardAction = 'png' | 'pdf' | 'share';

/** `handedOver` means that the system's share sheet took it from there. */
export type CardOutcome = 'inPhotos' | 'downloaded' | 'handedOver' | 'denied';

export interface DrawnCard {
  view: View;
  lines: CardLine[];
}

export const CARD_FILE_NAME = 'loyalty-card';
