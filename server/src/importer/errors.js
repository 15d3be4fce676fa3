/** A defect in the input. Its message is written for the operator. */
export class ImportError extends Error {}

export function createMissingColumnsError(columns) {
  return new ImportError(
    `the file is not in this register's format. Missing columns: ${columns.join(', ')}`,
  );
}

export function createValueError(row, column, expected) {
  return new ImportError(
    `${column} must be ${expected}, but is ${JSON.stringify(row[column])}`,
  );
}
