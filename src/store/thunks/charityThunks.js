import { replaceCharity, upsertCharity } from '../../domain/charities.js';
import { reassignPledges } from '../../domain/pledges.js';
import { commitRecord } from './commitThunks.js';

export function searchCharities(params, signal) {
  return (dispatch, getState, { api }) => api.searchCharities(params, signal);
}

export function saveCharity(charity) {
  return commitRecord((record, context) =>
    upsertCharity(record, charity, context),
  );
}

/** Moves the pledges of `source`, a `{charityId, currency}`, and later ones. */
export function movePledges(source, charityId) {
  return commitRecord(record =>
    replaceCharity(
      reassignPledges(record, source, charityId),
      source.charityId,
      charityId,
    ),
  );
}
