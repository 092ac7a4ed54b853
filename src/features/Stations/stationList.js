import { measureKm } from '../../utils/geography';
import { foldText } from '../../utils/searchText';
import { getOpeningStatus } from './openingHours';

const nameCollator = new Intl.Collator('en', { sensitivity: 'base' });

const ABBREVIATIONS = { avenue: 'ave', drive: 'dr', road: 'rd', saint: 'st', street: 'st' };

/** Ignores case, accents and punctuation, so that "st marys" finds "St. Mary’s". */
function normalizeText(text) {
  return foldText(text).replace(/['’.]/g, '').replace(/[,-]/g, ' ');
}

/** A word that is still being typed counts too: "stre" finds "St". */
function containsWord(text, word) {
  return (
    text.includes(word) ||
    Object.entries(ABBREVIATIONS).some(
      ([fullWord, abbreviation]) =>
        (fullWord.startsWith(word) && text.split(' ').includes(abbreviation)) ||
        (word === abbreviation && text.includes(fullWord)),
    )
  );
}

export const formatKm = (distanceKm) => distanceKm.toFixed(distanceKm < 100 ? 1 : 0);

/**
 * The stations that have `grade` in stock, are open at `openAt` if that is given, and have every
 * word of `search` in their name, brand, address or town.
 */
export function filterStations(stations, { search, grade, openAt }) {
  const words = normalizeText(search).split(/\s+/).filter(Boolean);
  const hasEveryWord = (text) => words.every((word) => containsWord(text, word));

  return stations.filter(
    ({ name, brand = '', address, town, grades, hours }) =>
      (!grade || grades.includes(grade)) &&
      (!openAt || getOpeningStatus(hours, openAt).isOpen) &&
      (words.length === 0 || hasEveryWord(normalizeText(`${name} ${brand} ${address} ${town}`))),
  );
}

/** Sorts by name and drops the distances, for when the user's position is unknown. */
export function listByName(stations) {
  return stations
    .map((station) => ({ ...station, distanceKm: null }))
    .sort((first, second) => nameCollator.compare(first.name, second.name));
}

/** The stations of `directory`, nearest to `position` first, or by name if that is null. */
export function sortStations(directory, position) {
  if (!position) {
    return listByName(directory.stations);
  }
  if (directory.position && measureKm(position, directory.position) === 0) {
    return directory.stations;
  }
  // The server's distances are from another position.
  return directory.stations
    .map((station) => ({ ...station, distanceKm: measureKm(position, station) }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
}
