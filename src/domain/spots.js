import { mergeById } from './collections.js';

export function findSpot({ spots }, spotId) {
  return spots.find(spot => spot.id === spotId) ?? null;
}

export function addSpot(record, spot) {
  return { ...record, spots: mergeById(record.spots, [spot]) };
}

/** An open morning keeps its spot even if its alarm now has another. */
export function removeUnusedSpots(record) {
  const owners = [...record.alarms, ...record.openMornings];
  const spots = record.spots.filter(spot =>
    owners.some(owner => owner.spotId === spot.id),
  );
  return { ...record, spots };
}
