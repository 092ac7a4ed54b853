export const MAX_NAME_LENGTH = 60;

function splitWords(name) {
  return name.trim().split(/\s+/);
}

export function getFirstName(name) {
  return splitWords(name)[0];
}

/** 'Tariro Moyo' -> 'TM' */
export function getInitials(name) {
  return splitWords(name)
    .slice(0, 2)
    .map(([firstCharacter]) => firstCharacter)
    .join('')
    .toUpperCase();
}
