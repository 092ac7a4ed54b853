// The mark's SVG paths, in a 100 x 100 view box.
export const LOGO_DROP_PATH =
  'M47.5 4.2a3.3 3.3 0 0 1 5 0C62 15 84 41 84 63a34 34 0 0 1-68 0C16 41 38 15 47.5 4.2z';
export const LOGO_LETTER_PATH = 'M38 50h24L38 76h24';
