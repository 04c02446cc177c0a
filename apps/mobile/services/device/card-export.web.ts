import { CARD_POINTS } from '@/services/card/card-layout';
import { paintCard } from '@/services/card/paint-card';
import { CARD_FILE_NAME, type CardAction, type CardOutcome, type DrawnCard } from './card-export.types';

const DOWNLOAD_STARTS_WITHIN_MS = 60_000;

/** The page holds the picture, so a name in any script needs no embedded font. */
async function pdfOf(png: File): Promise<File> {
  const { PDFDocument, PrintScaling } = await import('pdf-lib/dist/pdf-lib.esm.js');
  const pdf = await PDFDocument.create();
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const page = pdf.addPage([CARD_POINTS.width, CARD_POINTS.height]);
  page.drawImage(await pdf.embedPng(await png.arrayBuffer()), CARD_POINTS);
  return new File([new Uint8Array(await pdf.save())], `${CARD_FILE_NAME}.pdf`, { type: 'application/pdf' });
}

function download(file: File): CardOutcome {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), { href, download: file.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
  return 'downloaded';
}

/** Most desktop browsers cannot share a file, and download it instead. */
async function share(file: File): Promise<CardOutcome> {
  if (!navigator.canShare?.({ files: [file] })) return download(file);
  try {
    await navigator.share({ files: [file] });
  } catch (error) {
    const dismissed = error instanceof DOMException && error.name === 'AbortError';
    if (!dismissed) return download(file);
  }
  return 'handedOver';
}

export async function exportCard(action: CardAction, card: DrawnCard): Promise<CardOutcome> {
  const png = new File([await paintCard(card)], `${CARD_FILE_NAME}.png`, { type: 'image/png' });
  if (action === 'share') return share(png);
  return download(action === 'pdf' ? await pdfOf(png) : png);
}
