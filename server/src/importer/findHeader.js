import { foldSearchText } from '../../../src/domain/searchText.js';
import { createMissingColumnsError, ImportError } from './errors.js';
import { hasText, parseRecords } from './parseRecords.js';
import { readText } from './readText.js';

const MAX_HEADER_ROW = 20;
const DEFAULT_DELIMITERS = [',', ';', '\t'];

function foldColumnName(name) {
  return foldSearchText(name).replaceAll(' ', '');
}

function findColumnIndex(fields, column) {
  const names = fields.map(foldColumnName);
  const index = names.indexOf(foldColumnName(column));
  if (index !== names.lastIndexOf(foldColumnName(column))) {
    throw new ImportError(`the header has two ${column} columns`);
  }
  return index;
}

async function readCandidateRows(path, format) {
  const candidates = [];
  for (const delimiter of format.delimiters ?? DEFAULT_DELIMITERS) {
    const options = {
      ...format.parserOptions,
      delimiter,
      to: MAX_HEADER_ROW,
      // A valid file can fail to parse with the wrong delimiter.
      skip_records_with_error: true,
    };
    const text = readText(path, format.encoding);
    for await (const record of parseRecords(text, options)) {
      const missingColumns = format.columns.filter(
        column => findColumnIndex(record.fields, column) < 0,
      );
      candidates.push({ ...record, delimiter, missingColumns });
    }
  }
  return candidates;
}

/** Finds the header, which may follow title rows, and its delimiter. */
export async function findHeader(path, format) {
  const candidates = await readCandidateRows(path, format);
  if (candidates.length === 0) {
    throw new ImportError('the file is empty');
  }
  const [{ missingColumns, ...header }] = candidates.sort(
    (a, b) => a.missingColumns.length - b.missingColumns.length,
  );
  if (missingColumns.length > 0) {
    throw createMissingColumnsError(missingColumns);
  }
  const { columns, optionalColumns = [] } = format;
  return {
    ...header,
    // Some registers end the header with a delimiter.
    fieldCount: header.fields.findLastIndex(hasText) + 1,
    columnIndexes: new Map(
      [...columns, ...optionalColumns].map(column => [
        column,
        findColumnIndex(header.fields, column),
      ]),
    ),
  };
}
