/** Keeps a value, such as a phone number, on one line of the sentence that contains it. */
export function preventLineBreaks(text) {
  return text.replaceAll(' ', '\u00a0');
}
