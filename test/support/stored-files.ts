import { randomBytes, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';

import { unzipSync } from 'fflate';

import { uploadFile, uploadForm } from '../../dev/upload.ts';

/** For polling on a busy machine. */
export const PATIENTLY = { timeout: 15_000 };

/** Bytes that pass for a PDF, of exactly this size. */
export const pdfBytes = (size = 2000, text = '') =>
  Buffer.concat([Buffer.from(`%PDF-1.7\n${text}`), randomBytes(size)], size);

export async function saveDocument(api, fields = {}) {
  return (await api.save('documents', { type: 'visa', title: 'Kenya eTA', fileId: randomUUID(), ...fields }))[0];
}

export async function saveDocumentWithFile(api, bytes = pdfBytes(), fields = {}) {
  const document = await saveDocument(api, fields);
  return { document, bytes, path: await uploadFile(api, 'documents', document, bytes) };
}

/** Sends the first half of an upload. `finish` sends the rest, and `status` is 0 if no answer comes. */
export async function beginUpload(url, { accessToken }, document, bytes) {
  const encoded = new Response(uploadForm('documents', document, bytes));
  const headers = { authorization: `Bearer ${accessToken}`, 'content-type': encoded.headers.get('content-type') };
  const body = Buffer.from(await encoded.arrayBuffer());
  const sending = request(`${url}/media`, { method: 'POST', headers });
  const status = new Promise((resolve) =>
    sending.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve(0)),
  );
  sending.write(body.subarray(0, body.length >> 1));
  return { status, finish: () => sending.end(body.subarray(body.length >> 1)), abandon: () => sending.destroy() };
}

export async function download(api, path) {
  return Buffer.from(await (await api.call('GET', `/media/${path}`)).arrayBuffer());
}

/** The files in "Download everything", by name. */
export async function archiveOf(api) {
  return unzipSync(new Uint8Array(await (await api.call('GET', '/account/archive')).arrayBuffer()));
}

/** Every file under a folder. */
export function filesIn(folder) {
  const entries = readdirSync(folder, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile()).map((entry) => join(entry.parentPath, entry.name));
}

export const bytesIn = (folder) => Buffer.concat(filesIn(folder).map((path) => readFileSync(path)));

/** Every row of every table, as text. */
export async function everyRow(db) {
  const { rows: tables } = await db.query("select tablename from pg_tables where schemaname = 'public'");
  const union = tables.map(({ tablename }) => `select '${tablename}' || t::text as line from ${tablename} t`);
  return (await db.query(union.join(' union all '))).rows.map(({ line }) => line).join('\n');
}
