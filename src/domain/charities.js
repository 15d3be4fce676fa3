import { mergeById } from './collections.js';
import { updateSettings } from './settings.js';

export function findCharity({ charities }, charityId) {
  return charities.find(charity => charity.id === charityId) ?? null;
}

/** Saves a directory result. Choosing it again makes it payable again. */
export function upsertCharity(record, result, { now }) {
  const charity = {
    id: result.id,
    name: result.name,
    country: result.country,
    registrationNo: result.registrationNo,
    partnerAccountId: result.partnerAccountId,
    savedAt: now,
    isPayable: true,
  };
  return { ...record, charities: mergeById(record.charities, [charity]) };
}

export function markCharityUnpayable(record, charityId) {
  const charities = record.charities.map(charity =>
    charity.id === charityId ? { ...charity, isPayable: false } : charity,
  );
  return { ...record, charities };
}

/** Points the default, the alarms and the open mornings at another charity. */
export function replaceCharity(record, oldId, newId) {
  const replaceId = id => (id === oldId ? newId : id);
  const updateOwner = owner => ({
    ...owner,
    charityId: replaceId(owner.charityId),
  });
  const defaultCharityId = replaceId(record.settings.defaultCharityId);
  return {
    ...updateSettings(record, { defaultCharityId }),
    alarms: record.alarms.map(updateOwner),
    openMornings: record.openMornings.map(updateOwner),
  };
}
