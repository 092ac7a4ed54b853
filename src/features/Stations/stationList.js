import { foldText } from '../../utils/searchText';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

/** Ignores case, accents and punctuation, so that "st marys" finds "St. Mary’s". */
function normalizeText(text) {
  return foldText(text).replace(/['’.]/g, '').replace(/[,-]/g, ' ');
}

/** The stations that have `grade` in stock and every word of `search` in their name or town. */
export function filterStations(stations, { search, grade }) {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  const hasEveryWord = (text) => words.every((word) => text.includes(word));

  return stations.filter(
    ({ name, town, grades }) =>
      (!grade || grades.includes(grade)) &&
      (words.length === 0 || hasEveryWord(normalizeText(`${name} ${town}`))),
  );
}

/** Sorts by name and drops the distances, for when the user's position is unknown. */
export function listByName(stations) {
  return stations
    .map((station) => ({ ...station, distanceKm: null }))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}
