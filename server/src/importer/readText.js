import { createReadStream } from 'node:fs';

import { ImportError } from './errors.js';

const MESSAGES_BY_CODE = {
  ENOENT: 'the file does not exist',
  EISDIR: 'this is a directory, not a file',
  EACCES: 'permission to read the file is denied',
  ERR_ENCODING_INVALID_ENCODED_DATA:
    'the file is cut off or is not UTF-8 text. Unpack an archive, or save a spreadsheet as "CSV UTF-8"',
};

/** Yields the text of a file in chunks, without its byte order mark. */
export async function* readText(path, encoding) {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    for await (const bytes of createReadStream(path)) {
      yield decoder.decode(bytes, { stream: true });
    }
    // Throws if the file ends inside a character.
    decoder.decode();
  } catch (error) {
    const message = MESSAGES_BY_CODE[error.code];
    throw message ? new ImportError(message) : error;
  }
}
