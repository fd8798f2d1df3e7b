import { existsSync } from 'node:fs';
import path from 'node:path';
import QRCode from 'qrcode';

const PAYMENT_METHODS = { sham_cash: 'Sham Cash', ersal: 'Ersal', bank_alsham: 'Bank Al-Sham' };

/** The codes scan, but hold only a warning, so nobody can send money by the demo. */
export async function writeMissingQrCodes(folder: string) {
  for (const [method, name] of Object.entries(PAYMENT_METHODS)) {
    const file = path.join(folder, `qr-${method}.png`);
    if (existsSync(file)) continue;
    await QRCode.toFile(file, `DEMO ONLY - NOT A REAL ACCOUNT - ${name}`, { scale: 16 });
  }
}
