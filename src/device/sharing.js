import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { embedTypeface } from './pdfFonts';
import { showSystemUi } from './systemUi';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');
// expo-print keeps its own copy of each PDF here.
const getPrintDirectory = () => new Directory(Paths.cache, 'Print');

// The receiving app can read a file after the share sheet closes, so it stays until sign-out.
function createSharedFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  file.create({ overwrite: true });
  return file;
}

export const sharing = {
  // expo-sharing shares only files on Android.
  async shareText(message) {
    await showSystemUi(() => Share.share({ message }));
  },

  async sharePdf({ html, fileName }) {
    // In Expo Go on Android, the printed file is in a directory that the app may not access.
    const { base64 } = await printToFileAsync({
      html: await embedTypeface(html),
      base64: true,
      ...A4_SIZE_IN_POINTS,
    });
    const file = createSharedFile(fileName);
    file.write(base64, { encoding: 'base64' });
    await showSystemUi(() =>
      shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' }),
    );
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = createSharedFile(fileName);
    file.write(text);
    await showSystemUi(() => shareAsync(file.uri, { mimeType }));
  },

  deleteSharedFiles() {
    for (const directory of [getSharedDirectory(), getPrintDirectory()]) {
      if (directory.exists) {
        directory.delete();
      }
    }
  },
};
