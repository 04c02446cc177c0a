import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { RefObject } from 'react';
import type { View } from 'react-native';
import type { CardLine } from '@/services/card/card-layout';
import { exportCard } from '@/services/device/card-export';
import type { CardAction, CardOutcome } from '@/services/device/card-export.types';

export function useCardExport(
  preview: RefObject<View | null>,
  lines: CardLine[],
): UseMutationResult<CardOutcome, Error, CardAction> {
  return useMutation({
    networkMode: 'always',
    mutationFn(action: CardAction) {
      if (!preview.current) throw new Error('The card is not on screen.');
      return exportCard(action, { view: preview.current, lines });
    },
  });
}
