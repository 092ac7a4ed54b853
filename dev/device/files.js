export function createFakeFiles() {
  const files = {
    /** The ASCII text of the file that the picker returns. Null means that the user cancels. */
    pickedText: 'Name,Phone,Plate\nFarai Chikore,771234567,AFG 4821\nNomsa Dube,712345678,\n',
    async pickFile() {
      const text = files.pickedText;
      return text === null ? null : { size: text.length, base64: async () => btoa(text) };
    },
  };
  return files;
}
