import { pipeline } from 'node:stream';

import { CsvError, parse } from 'csv-parse';

import { ImportError } from './errors.js';

const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  max_record_size: 1024 * 1024,
};

export function hasText(field) {
  return field.trim() !== '';
}

/**
 * Yields each non-blank record, numbered as a spreadsheet numbers its rows.
 * `options` are further csv-parse options.
 */
export async function* parseRecords(textChunks, options) {
  const parser = parse({ ...PARSER_OPTIONS, ...options });
  // The loop below throws an error from either stream.
  pipeline(textChunks, parser, () => {});
  let rowNumber = 0;
  try {
    for await (const fields of parser) {
      rowNumber += 1;
      if (fields.some(hasText)) {
        yield { rowNumber, fields };
      }
    }
  } catch (error) {
    throw error instanceof CsvError
      ? new ImportError(`the file is cut off or is not CSV (${error.message})`)
      : error;
  }
}
