import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

const getSharedDirectory = () => new Directory(Paths.cache, 'shared');

// The receiving app can read a file after the share sheet closes, so it stays until sign-out.
function prepareSharedFile(fileName) {
  const directory = getSharedDirectory();
  directory.create({ idempotent: true });
  return new File(directory, fileName);
}

export const sharing = {
  // expo-sharing shares only files on Android.
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = prepareSharedFile(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  deleteSharedFiles() {
    const directory = getSharedDirectory();
    if (directory.exists) {
      directory.delete();
    }
  },
};
