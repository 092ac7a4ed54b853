import { foldText } from '../../utils/searchText';

function normalizeText(text) {
  return foldText(text).replace(/[\s'’.()+-]/g, '');
}

/** The recipients whose name, plate or number has every word of `search`, however it is spaced. */
export function searchRecipients(recipients, search) {
  const words = search.split(/\s+/).map(normalizeText).filter(Boolean);
  if (words.length === 0) {
    return recipients;
  }
  return recipients.filter(({ name, plate, phone }) => {
    const texts = [name, plate, phone, phone.replace(/^\+263/, '0')].map(normalizeText);
    return words.every((word) => texts.some((text) => text.includes(word)));
  });
}
