import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { fontAssets } from '../constants/fonts';
import { fontFamilies, TYPEFACE } from '../constants/theme';

const FAMILIES_BY_WEIGHT = {
  500: fontFamilies.medium,
  700: fontFamilies.bold,
  800: fontFamilies.extrabold,
};

async function buildFontFace([weight, family]) {
  const { localUri } = await Asset.fromModule(fontAssets[family]).downloadAsync();
  const source = `url(data:font/ttf;base64,${await new File(localUri).base64()})`;
  return `@font-face { font-family: '${TYPEFACE}'; font-weight: ${weight}; src: ${source}; }`;
}

/** Returns `html` with the app's typeface inside it: the printing web view cannot read app files. */
export async function embedTypeface(html) {
  const fontFaces = await Promise.all(Object.entries(FAMILIES_BY_WEIGHT).map(buildFontFace));
  return html.replace('<style>', `<style>${fontFaces.join('')}`);
}
