module.exports = {
  name: 'Zadza',
  slug: 'zadza-preview',
  scheme: 'zadza',
  platforms: ['web'],
  userInterfaceStyle: 'automatic',
  web: { output: 'single', favicon: '../assets/icon.png' },
};
