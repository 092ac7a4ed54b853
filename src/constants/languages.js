/** Each language's own name for itself, which is never translated. */
export const LANGUAGE_NAMES = { en: 'English', sn: 'chiShona', nd: 'isiNdebele' };
