import { type Answers, type Source, unreadable } from './entry.ts';
import { readAirTrail } from './formats/airtrail.ts';
import { readAppInTheAir } from './formats/app-in-the-air.ts';
import { readTripIt } from './formats/tripit.ts';
import { refuseIfTooLarge } from './limits.ts';
import { readTable } from './table.ts';

export const NO_FLIGHTS = 'There are no flights in this file.';
const NOT_UTF8 =
  'This file isn’t UTF-8 text. In Excel, choose Save As, then “CSV UTF-8”. In Numbers or Google Sheets, export it as CSV.';

function textOf(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw unreadable(NOT_UTF8);
  }
}

/** Recognises a file by its content. Its name can't be trusted. */
export function openFile(bytes: Uint8Array, answers: Answers): Source {
  refuseIfTooLarge(bytes.length);
  const text = textOf(bytes);
  if (text.includes('\0')) throw unreadable(NOT_UTF8);
  const start = text.trimStart().slice(0, 100);
  if (start === '') throw unreadable(NO_FLIGHTS);
  if (/^(<[!?a-z]|%PDF)/i.test(start))
    throw unreadable('This is a web page or a document, not a flight log. Export your flights as CSV.');
  if (/^(\{|\[\s*[{[\]])/m.test(start)) return readAirTrail(text, answers.traveller);
  if (/^BEGIN:VCALENDAR/i.test(start)) return readTripIt(text);
  if (/^Ownership\./im.test(text) && /^trips:/im.test(text)) return readAppInTheAir(text);
  return readTable(text, answers.columns);
}
