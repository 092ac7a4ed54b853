import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { ChoiceSheet } from '../../components';
import { LANGUAGE_NAMES } from '../../constants/languages';
import { languageChanged, selectLanguage } from '../../features/Preferences/preferencesSlice';

const LANGUAGE_OPTIONS = Object.entries(LANGUAGE_NAMES).map(([value, title]) => ({ value, title }));

export function LanguageSheet({ isVisible, onClose }) {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();

  return (
    <ChoiceSheet
      title={t('language.title')}
      message={t('language.hint')}
      options={LANGUAGE_OPTIONS}
      value={useSelector(selectLanguage)}
      isVisible={isVisible}
      onChange={(language) => dispatch(languageChanged(language))}
      onClose={onClose}
    />
  );
}
