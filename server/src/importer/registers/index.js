import { ccew } from './ccew.js';
import { ccni } from './ccni.js';
import { cra } from './cra.js';
import { csv } from './csv.js';
import { irs } from './irs.js';

/**
 * @typedef {object} Register
 * @property {(path: string) => AsyncIterable<{ rowNumber: number, row: object }>} readRows
 * @property {(row: object) => object | null} toCharity Returns `{ id, country,
 *   registrationNo, name, income?, partnerAccountId? }`, or null for a row that
 *   is not a currently registered charity.
 * @property {boolean} [isConflictFatal] Whether two different rows with one id
 *   fail the import. Otherwise the first row is used.
 */

/** @type {Map<string, Register>} */
export const REGISTERS = new Map(Object.entries({ irs, ccew, ccni, cra, csv }));
