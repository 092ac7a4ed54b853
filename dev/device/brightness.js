export function createFakeBrightness() {
  const brightness = {
    isMaximized: false,
    async maximize() {
      brightness.isMaximized = true;
    },
    async restore() {
      brightness.isMaximized = false;
    },
  };
  return brightness;
}
