import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

const A4_SIZE_IN_POINTS = { width: 595, height: 842 };

export const sharing = {
  // expo-sharing shares only files on Android.
  async shareText(message) {
    await Share.share({ message });
  },

  async sharePdf({ html, fileName }) {
    const { uri } = await printToFileAsync({ html, ...A4_SIZE_IN_POINTS });
    const file = new File(Paths.cache, fileName);
    await new File(uri).move(file, { overwrite: true });
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },

  async shareTextFile({ text, fileName, mimeType }) {
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType });
  },
};
