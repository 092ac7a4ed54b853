/** Lower case with no accents, so that a search for "cote" finds "Côte". */
export function foldText(text) {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}
