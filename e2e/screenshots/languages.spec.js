import { LANGUAGE_NAMES } from '../../src/constants/languages';
import { i18n } from '../../src/locales/i18n';
import { captureWhenVisible, scanQrCode, test } from '../support';
import { createCustomer, enterLitres } from '../support/attendant';

const OWNER = {
  displayName: 'Tariro Moyo',
  credit: '4.80',
  passes: [
    { grade: 'diesel', litres: 60 },
    { grade: 'unleaded', litres: 20 },
  ],
};

const clickButton = (page, name) => page.getByRole('button', { name }).click();
const clickTab = (page, name) => page.getByRole('tab', { name }).click();

async function chooseLanguage(page, language) {
  await clickButton(page, /Language/);
  await page.getByRole('radio', { name: LANGUAGE_NAMES[language] }).click();
}

for (const language of ['sn', 'nd']) {
  const t = i18n.getFixedT(language);

  test(`Welcome in ${LANGUAGE_NAMES[language]}`, async ({ openApp }) => {
    const page = await openApp();
    await chooseLanguage(page, language);
    await captureWhenVisible(page, t('auth:welcome.instructions'), `${language}-welcome`);
  });

  test(`a motorist's screens in ${LANGUAGE_NAMES[language]}`, async ({ openSignedInApp }) => {
    const { page } = await openSignedInApp(OWNER);
    await clickTab(page, 'Profile');
    await chooseLanguage(page, language);
    await captureWhenVisible(page, t('profile:home.preferences'), `${language}-profile`);

    await clickTab(page, t('tabs.Buy'));
    await captureWhenVisible(page, t('purchases:buy.useCredit'), `${language}-buy`);

    await clickTab(page, t('tabs.Activity'));
    await captureWhenVisible(page, t('activity:totals.bought'), `${language}-activity`);

    await clickTab(page, t('tabs.Passes'));
    await captureWhenVisible(page, t('passes:home.yourPasses'), `${language}-passes`);

    await clickButton(page, t('passes:detail.title', { grade: 'Diesel' }));
    await captureWhenVisible(page, t('passes:fills.empty'), `${language}-pass-detail`);
  });

  test(`recording a fill in ${LANGUAGE_NAMES[language]}`, async ({ openSignedInApp }) => {
    const { pass } = await createCustomer();
    const { page } = await openSignedInApp({ attendant: true });
    await clickTab(page, 'Profile');
    await chooseLanguage(page, language);
    await clickButton(page, t('profile:home.attendant'));
    await captureWhenVisible(page, t('attendant:scanner.instruction'), `${language}-scanner`);

    await scanQrCode(page, pass.offlineToken);
    await enterLitres(page, '8');
    const remainder = t('attendant:record.left', { litres: '12 L' });
    await captureWhenVisible(page, remainder, `${language}-record-fill`);
  });
}
