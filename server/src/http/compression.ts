import { constants } from 'node:zlib';

import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const CHUNK_BYTES = 64 * 1024;

/** Light settings: records repeat so much that harder work saves little, and replies would pile up in memory behind it. */
export async function compressReplies(app: FastifyInstance): Promise<void> {
  await app.register(compress, {
    globalDecompression: false,
    zlibOptions: { chunkSize: CHUNK_BYTES, level: 3 },
    brotliOptions: {
      chunkSize: CHUNK_BYTES,
      params: { [constants.BROTLI_PARAM_QUALITY]: 2, [constants.BROTLI_PARAM_LGWIN]: 17 },
    },
  });
}
