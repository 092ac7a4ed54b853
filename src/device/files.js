import { File } from 'expo-file-system';

import { showSystemUi } from './systemUi';

export const files = {
  /**
   * Opens the system picker. Resolves to null if the user cancels. It offers every type, because
   * Android's apps give a CSV file many different ones.
   * @returns {Promise<{size: number, base64: () => Promise<string>} | null>}
   */
  async pickFile() {
    const { canceled, result } = await showSystemUi(() => File.pickFileAsync({ mimeTypes: '*/*' }));
    return canceled ? null : result;
  },
};
