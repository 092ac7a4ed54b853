const path = require('node:path');

module.exports = {
  // Absolute, because the browser preview runs Tailwind from dev/.
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  darkMode: 'class',
};
