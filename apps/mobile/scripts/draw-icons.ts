// Draws the app's icons: three corners of a QR code and a gold spark. Run `npx tsx scripts/draw-icons.ts`
// in apps/mobile after changing it. Positions are shares of the icon's side, from its centre.
import { writeFileSync } from 'node:fs';
import { PNG } from 'pngjs';
import { BRAND_GRADIENT, COLORS } from '../theme/colors';

const CELL = 0.145;
const CORNERS = [
  [-CELL, -CELL],
  [CELL, -CELL],
  [-CELL, CELL],
] as const;

const channels = (hex: string): number[] => [...Buffer.from(hex.slice(1), 'hex')];
const mix = (from: number[], to: number[], share: number): number[] =>
  from.map((value, index) => value + ((to[index] ?? value) - value) * share);

/** Shapes are distances to their edge, negative inside, which gives smooth edges at any size. */
function roundedSquare(x: number, y: number, half: number, radius: number): number {
  const [dx, dy] = [Math.abs(x) - half + radius, Math.abs(y) - half + radius];
  return Math.hypot(Math.max(dx, 0), Math.max(dy, 0)) + Math.min(Math.max(dx, dy), 0) - radius;
}

function qrCorner(x: number, y: number): number {
  return Math.min(Math.abs(roundedSquare(x, y, 0.1, 0.048)) - 0.019, roundedSquare(x, y, 0.044, 0.018));
}

function spark(x: number, y: number): number {
  const reach = 0.15;
  return Math.max(
    reach - Math.hypot(Math.abs(x) - reach, Math.abs(y) - reach) - 0.006,
    Math.hypot(x, y) - 0.135,
  );
}

/** `bare` leaves the ground clear; `scale` shrinks the mark for Android, which crops a third away. */
function drawIcon(side: number, { bare = false, scale = 1 } = {}): Buffer {
  const image = new PNG({ width: side, height: side });
  const white = channels(COLORS.light.white);
  const gold = channels(COLORS.light.gold);
  const [dark, , warm] = BRAND_GRADIENT;
  const cover = (distance: number): number => Math.min(1, Math.max(0, 0.5 - distance * side * scale));
  for (let pixel = 0; pixel < side * side; pixel++) {
    const x = (((pixel % side) + 0.5) / side - 0.5) / scale;
    const y = ((Math.floor(pixel / side) + 0.5) / side - 0.5) / scale;
    const ofSpark = cover(spark(x - CELL, y - CELL));
    const ofMark = Math.max(ofSpark, ...CORNERS.map(([cx, cy]) => cover(qrCorner(x - cx, y - cy))));
    const ink = ofSpark > 0 ? gold : white;
    const ground = mix(channels(dark), channels(warm), (x + y + 1) / 2);
    image.data.set(bare ? [...ink, 255 * ofMark] : [...mix(ground, ink, ofMark), 255], pixel * 4);
  }
  // The App Store refuses an icon with an alpha channel.
  return PNG.sync.write(image, { colorType: bare ? 6 : 2 });
}

writeFileSync('assets/icon.png', drawIcon(1024));
writeFileSync('assets/mark.png', drawIcon(1024, { bare: true, scale: 0.75 }));
writeFileSync('assets/notification.png', drawIcon(96, { bare: true, scale: 1.6 }));
for (const side of [192, 512]) writeFileSync(`public/icons/icon-${side}.png`, drawIcon(side));
