// For the web, where a screenshot of the preview would have only the screen's resolution.
import type { DrawnCard } from '@/services/device/card-export.types';
import { BRAND_GRADIENT, COLORS } from '@/theme/colors';
import { fontFor } from '@/theme/fonts';
import { CARD, CARD_PIXELS, CARD_QR, CARD_TEXT } from './card-layout';

const PLATE_RADIUS = 28;

function paintGround(pen: CanvasRenderingContext2D): void {
  const gradient = pen.createLinearGradient(0, 0, CARD.width, CARD.height);
  BRAND_GRADIENT.forEach((color, index) => gradient.addColorStop(index / (BRAND_GRADIENT.length - 1), color));
  pen.fillStyle = gradient;
  pen.fillRect(0, 0, CARD.width, CARD.height);
}

async function paintQr(pen: CanvasRenderingContext2D, preview: HTMLElement): Promise<void> {
  const svg = preview.querySelector('svg');
  if (!svg) throw new Error('The preview holds no QR code.');
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  await image.decode();
  const side = (svg.getBoundingClientRect().width / preview.getBoundingClientRect().width) * CARD.width;
  const margin = (CARD_QR.size - side) / 2;
  pen.fillStyle = COLORS.light.white;
  pen.roundRect(CARD_QR.start, CARD_QR.top, CARD_QR.size, CARD_QR.size, PLATE_RADIUS);
  pen.fill();
  pen.drawImage(image, CARD_QR.start + margin, CARD_QR.top + margin, side, side);
}

function paintLines(pen: CanvasRenderingContext2D, { lines }: DrawnCard): void {
  pen.fillStyle = COLORS.light.onGradient;
  pen.textAlign = 'center';
  pen.textBaseline = 'middle';
  for (const { text, top, size, weight, direction, typeface } of lines) {
    const { fontWeight, fontFamily } = fontFor(typeface, weight);
    pen.font = `${fontWeight} ${size}px ${fontFamily}`;
    pen.direction = direction;
    const middle = top + (size * CARD_TEXT.leading) / 2;
    pen.fillText(text, CARD_TEXT.start + CARD_TEXT.width / 2, middle, CARD_TEXT.width);
  }
}

/** The card as a PNG of 600 dots an inch. */
export async function paintCard(card: DrawnCard): Promise<Blob> {
  const canvas = Object.assign(document.createElement('canvas'), CARD_PIXELS);
  const pen = canvas.getContext('2d');
  if (!pen || !(card.view instanceof HTMLElement)) throw new Error('This browser cannot draw the card.');
  pen.scale(canvas.width / CARD.width, canvas.height / CARD.height);
  paintGround(pen);
  await Promise.all([paintQr(pen, card.view), document.fonts.ready]);
  paintLines(pen, card);
  const png = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve, 'image/png'));
  if (!png) throw new Error('This browser cannot encode the card.');
  return png;
}
