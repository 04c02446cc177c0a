import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PNG } from 'pngjs';

export interface Camera {
  /** Holds a picture before the lens until the next `show` or `clear`. */
  show(png: Buffer): void;
  clear(): void;
}

const SIDE = 720;
const MARGIN = 40;
const WHITE = 255;
const NO_COLOUR = 128;
const HEADER = Buffer.from(`YUV4MPEG2 W${SIDE} H${SIDE} F5:1 Ip A1:1 C420jpeg\nFRAME\n`);

/** The brightness of each pixel of a white frame with the picture fitted in its middle. */
function brightness(png?: Buffer): Buffer {
  const frame = Buffer.alloc(SIDE * SIDE, WHITE);
  if (!png) return frame;
  const { data, width, height } = PNG.sync.read(png);
  const scale = (SIDE - 2 * MARGIN) / Math.max(width, height);
  const [columns, rows] = [Math.floor(width * scale), Math.floor(height * scale)];
  const corner = ((SIDE - rows) >> 1) * SIDE + ((SIDE - columns) >> 1);
  for (let y = 0; y < rows; y++) {
    for (let x = 0; x < columns; x++) {
      const at = (Math.floor(y / scale) * width + Math.floor(x / scale)) * 4;
      const grey =
        0.299 * data.readUInt8(at) + 0.587 * data.readUInt8(at + 1) + 0.114 * data.readUInt8(at + 2);
      const opacity = data.readUInt8(at + 3) / 255;
      frame[corner + y * SIDE + x] = grey * opacity + WHITE * (1 - opacity);
    }
  }
  return frame;
}

/** A one-frame video for Chromium to loop. It rereads the file for each frame, so writing in place changes the view. */
export function createCamera(): Camera & { chromiumFlags: string[]; remove(): void } {
  const folder = mkdtempSync(join(tmpdir(), 'loyalty-camera-'));
  const file = join(folder, 'camera.y4m');
  const write = (flag: 'w' | 'r+', png?: Buffer): void => {
    const colour = Buffer.alloc((SIDE * SIDE) / 2, NO_COLOUR);
    writeFileSync(file, Buffer.concat([HEADER, brightness(png), colour]), { flag });
  };
  write('w');
  return {
    chromiumFlags: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${file}`],
    show: (png) => write('r+', png),
    clear: () => write('r+'),
    remove: () => rmSync(folder, { recursive: true, force: true }),
  };
}
