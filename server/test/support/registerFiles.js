// Each function writes one register's format. A row overrides the defaults,
// which describe a listed charity with a unique number.

export function formatIrsFile(rows) {
  const lines = rows.map((row, index) => {
    const {
      ein = String(index + 1).padStart(9, '0'),
      name = 'EXAMPLE FUND',
      subsection = '03',
      affiliation = '3',
      status = '01',
      income = '',
      sortName = '',
    } = row;
    return `${ein},${name},ANYTOWN,${subsection},${affiliation},${status},${income},${sortName}\r\n`;
  });
  return `EIN,NAME,CITY,SUBSECTION,AFFILIATION,STATUS,INCOME_AMT,SORT_NAME\r\n${lines.join('')}`;
}

export function formatCcewFile(rows) {
  const lines = rows.map((row, index) => {
    const record = {
      organisation_number: index + 1,
      registered_charity_number: 900001 + index,
      linked_charity_number: row.linkedNumber ?? 0,
      charity_name: row.name,
      charity_registration_status: row.status ?? 'Registered',
      latest_income: row.income ?? null,
    };
    return `${JSON.stringify(record)}\r\n`;
  });
  return `\ufeff[${lines.join(',')}]`;
}

/** Each character is written as one byte, so "\x92" is a Windows-1252 ’. */
export function formatCcniFile(rows) {
  const lines = rows.map(
    ({ name, status = 'Registered' }, index) =>
      `${900001 + index},${name},${status},0,"Relief,\nof ""need""",\n`,
  );
  const header =
    'Reg charity number,Charity name,Status,Total income,Charitable purposes,\n';
  return Buffer.from(header + lines.join(''), 'latin1');
}

export function formatCraFile(rows) {
  const lines = rows.map((row, index) => {
    const {
      name,
      status = 'Registered',
      type = 'Charity',
      sanction = '',
    } = row;
    return `000000001RR${String(index + 1).padStart(4, '0')}\t${name}\t${status}\t${type}\t${sanction}\t\n`;
  });
  const header =
    'BN/Registration number:\tOrganization name:\tStatus: \tType of qualified donee:\tSanction \tPostal code/Zip code:\t\n';
  return Buffer.from(header + lines.join(''), 'latin1');
}

export function formatOperatorFile(rows) {
  const lines = rows.map(
    ({ country = 'GB', number, name }, index) =>
      `${country},${number ?? index + 1},${name}\n`,
  );
  return `country,registration_no,name\n${lines.join('')}`;
}

export function createRows(...names) {
  return names.map(name => ({ name }));
}

export function createNumberedRows(name, count, overrides = {}) {
  return Array.from({ length: count }, (_, index) => ({
    name: `${name} ${index + 1}`,
    ...overrides,
  }));
}
