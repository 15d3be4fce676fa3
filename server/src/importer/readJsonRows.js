import { pipeline } from 'node:stream';

import { JSONParser } from '@streamparser/json-node';

import { createMissingColumnsError, ImportError } from './errors.js';
import { readText } from './readText.js';

async function* parseElements(path) {
  // Without keepStack, the parser frees each element after emitting it.
  const parser = new JSONParser({ paths: ['$.*'], keepStack: false });
  // The loop below throws an error from either stream.
  pipeline(readText(path, 'utf-8'), parser, () => {});
  try {
    for await (const { value } of parser) {
      yield value;
    }
  } catch (error) {
    throw error instanceof ImportError
      ? error
      : new ImportError('the file is cut off or is not a JSON array', {
          cause: error,
        });
  }
}

/** Yields `{ rowNumber, row }` for each object in a JSON array. */
export async function* readJsonRows(path, { columns }) {
  let rowNumber = 0;
  for await (const row of parseElements(path)) {
    const missingColumns = columns.filter(name => row?.[name] === undefined);
    if (missingColumns.length > 0) {
      throw createMissingColumnsError(missingColumns);
    }
    rowNumber += 1;
    yield { rowNumber, row };
  }
}
