import fs from "node:fs";

import QRCode from "qrcode";

const FRAME_WIDTH = 640;
const FRAME_HEIGHT = 480;
const PIXELS_PER_MODULE = 7;
const NEUTRAL_CHROMA = 128;

/** Writes a one-frame Y4M video of a QR code, which Chromium plays as the camera's picture. */
export function writeQrVideo(videoPath: string, text: string): void {
  const { modules } = QRCode.create(text);
  const codeSize = modules.size * PIXELS_PER_MODULE;
  const left = Math.floor((FRAME_WIDTH - codeSize) / 2);
  const top = Math.floor((FRAME_HEIGHT - codeSize) / 2);
  const luma = Buffer.alloc(FRAME_WIDTH * FRAME_HEIGHT, 255);
  for (let y = 0; y < codeSize; y++) {
    for (let x = 0; x < codeSize; x++) {
      if (modules.get(Math.floor(y / PIXELS_PER_MODULE), Math.floor(x / PIXELS_PER_MODULE))) {
        luma[(top + y) * FRAME_WIDTH + left + x] = 0;
      }
    }
  }
  const header = `YUV4MPEG2 W${FRAME_WIDTH} H${FRAME_HEIGHT} F10:1 Ip A1:1 C420jpeg\nFRAME\n`;
  const chroma = Buffer.alloc(luma.length / 2, NEUTRAL_CHROMA);
  fs.writeFileSync(videoPath, Buffer.concat([Buffer.from(header), luma, chroma]));
}

/** Returns a PNG to attach as a photo. Different labels give different pixels. */
export function createPhoto(label: string): Promise<Buffer> {
  return QRCode.toBuffer(label, { width: 800, color: { dark: "#334155", light: "#FDE68A" } });
}
