import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TextLink } from '../../components';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { selectLanguage } from '../../features/Preferences/preferencesSlice';
import { LanguageSheet } from './LanguageSheet';

/** The language choice on Welcome. */
export function LanguageButton() {
  const { t } = useTranslation('profile');
  const languageName = LANGUAGE_NAMES[useSelector(selectLanguage)];
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <TextLink
        icon="language-outline"
        label={languageName}
        aria-label={t('language.button', { language: languageName })}
        onPress={() => setIsChoosing(true)}
      />
      <LanguageSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}
