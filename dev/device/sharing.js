/** Records the argument of each call, oldest first. */
export function createFakeSharing() {
  const sharedTexts = [];
  const sharedPdfs = [];
  const sharedTextFiles = [];
  return {
    sharedTexts,
    sharedPdfs,
    sharedTextFiles,
    shareText: async (message) => void sharedTexts.push(message),
    sharePdf: async (pdf) => void sharedPdfs.push(pdf),
    shareTextFile: async (file) => void sharedTextFiles.push(file),
    deleteSharedFiles() {
      sharedPdfs.length = 0;
      sharedTextFiles.length = 0;
    },
  };
}
