import { findCorrections } from './corrections.js';
import { COUNTRY_TERM_PREFIX } from './indexReader.js';
import { PAGE_SIZE } from './limits.js';
import { EMPTY_LIST, intersectLists } from './postingList.js';

// These caps leave room on the first page for an exactly typed name.
const MAX_LEADING_NUMBER_MATCHES = 5;
const MAX_LEADING_WELL_KNOWN_MATCHES = 10;

/** `wordMatches` is ascending, which is in order of descending income. */
function orderNameMatches(reader, { wordMatches, prefixMatches }) {
  const wellKnownMatches = wordMatches
    .slice(0, MAX_LEADING_WELL_KNOWN_MATCHES)
    .filter(rank => rank < reader.wellKnownCount);
  return [...wellKnownMatches, ...prefixMatches, ...wordMatches];
}

async function findCorrectedMatches(reader, search) {
  const corrections = await findCorrections(reader, search);
  const wordMatches = [...new Set(corrections.flatMap(({ ranks }) => ranks))];
  if (wordMatches.length <= 1) {
    return wordMatches;
  }
  return orderNameMatches(reader, {
    wordMatches: wordMatches.sort((a, b) => a - b).slice(0, search.limit),
    prefixMatches: await reader.findShortestNames(
      corrections.map(({ words }) => words.join(' ')),
      { country: search.country, limit: PAGE_SIZE },
    ),
  });
}

/**
 * Returns the ranks of the first `limit` results, where `limit` > PAGE_SIZE.
 * The order does not depend on `limit`, so pages neither repeat nor skip.
 */
export async function findRanks(
  reader,
  { words, numberPrefix, country, limit },
) {
  const countryTerm = COUNTRY_TERM_PREFIX + country;
  const terms = [...new Set(words), countryTerm];
  const listsByTerm = await reader.readPostingLists(terms);
  const lists = terms.map(term => listsByTerm.get(term) ?? EMPTY_LIST);
  const wordMatches = intersectLists(lists, limit);
  if (words.length === 0) {
    return wordMatches;
  }

  // Prefix matches only reorder the word matches.
  const prefixMatches =
    wordMatches.length > 1
      ? await reader.findByName(words.join(' '), { country, limit })
      : [];
  const numberMatches = numberPrefix
    ? await reader.findByNumber(numberPrefix, { country, limit })
    : [];
  const ranks = new Set([
    ...numberMatches.slice(0, MAX_LEADING_NUMBER_MATCHES),
    ...orderNameMatches(reader, { wordMatches, prefixMatches }),
    ...numberMatches,
  ]);

  if (ranks.size < PAGE_SIZE) {
    const exactCount = wordMatches.length;
    const search = {
      words,
      country,
      countryTerm,
      terms,
      lists,
      exactCount,
      limit,
    };
    for (const rank of await findCorrectedMatches(reader, search)) {
      ranks.add(rank);
    }
  }
  return [...ranks].slice(0, limit);
}
