import { readFileSync } from 'node:fs';

import { encode } from 'bcbp';
import sharp from 'sharp';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

/** A barcode's text. Each leg is like `2026-10-12 LHR JFK BA 0117 022K Y`. */
export function passText(legs, issued) {
  const toLeg = (line) => {
    const [
      date,
      departureAirport,
      arrivalAirport,
      operatingCarrierDesignator,
      flightNumber,
      seatNumber,
      compartmentCode,
    ] = line.split(' ');
    const own = { operatingCarrierPNR: 'QX7TZP', checkInSequenceNumber: '0001', passengerStatus: '1' };
    return {
      ...own,
      flightDate: new Date(date),
      departureAirport,
      arrivalAirport,
      operatingCarrierDesignator,
      flightNumber,
      seatNumber,
      compartmentCode,
    };
  };
  return encode({
    data: { passengerName: 'LOVELACE/ADA', legs: legs.map(toLeg), issuanceDate: issued && new Date(issued) },
  });
}

/** A phone's screenshot with a barcode part of the way down, as a JPEG. */
export async function passPicture(text, format) {
  prepareZXingModule({
    overrides: { wasmBinary: readFileSync('node_modules/zxing-wasm/dist/writer/zxing_writer.wasm') },
  });
  const { svg } = await writeBarcode(text, { format, scale: format === 'PDF417' ? 4 : 10 });
  const code = await sharp(Buffer.from(svg))
    .extend({ top: 30, bottom: 30, left: 30, right: 30, background: 'white' })
    .toBuffer();
  return sharp({ create: { width: 1170, height: 2000, channels: 3, background: '#2B5A8C' } })
    .composite([{ input: code, top: 1100, left: 100 }])
    .jpeg({ quality: 90 })
    .toBuffer();
}
