import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/icons/glyphMap.json';
import font from '../../assets/icons/Ionicons.ttf';

/** The Ionicons that src/ names. `npm run generate-icons` adds a new one. */
export const Ionicons = createIconSet(glyphMap, 'ionicons', font);
