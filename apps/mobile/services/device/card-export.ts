import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';
import { CARD_POINTS } from '@/services/card/card-layout';
import { CARD_FILE_NAME, type CardAction, type CardOutcome, type DrawnCard } from './card-export.types';

/** The page holds only a picture, so no name is ever read as HTML. */
async function pdfOf({ view }: DrawnCard): Promise<string> {
  const picture = await captureRef(view, { format: 'png', result: 'data-uri' });
  const { uri } = await printToFileAsync({
    html: `<!DOCTYPE html><meta name="viewport" content="width=device-width"><style>@page, body { margin: 0 } img { position: fixed; top: 0; width: 100%; height: 100% }</style><img src="${picture}">`,
    // Android takes whole points only, which comes within 0.2 mm.
    width: Math.round(CARD_POINTS.width),
    height: Math.round(CARD_POINTS.height),
  });
  return uri;
}

async function pngOf({ view }: DrawnCard): Promise<string> {
  const file = await captureRef(view, { format: 'png', fileName: CARD_FILE_NAME });
  // iOS answers with a bare path.
  return file.startsWith('/') ? `file://${file}` : file;
}

export async function exportCard(action: CardAction, card: DrawnCard): Promise<CardOutcome> {
  if (action === 'png') {
    const writeOnly = true;
    if (!(await requestPermissionsAsync(writeOnly, [])).granted) return 'denied';
    await saveToLibraryAsync(await pngOf(card));
    return 'inPhotos';
  }
  // A phone saves or prints a document from its share sheet.
  if (action === 'pdf')
    await shareAsync(await pdfOf(card), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  else await shareAsync(await pngOf(card), { mimeType: 'image/png', UTI: 'public.png' });
  return 'handedOver';
}
