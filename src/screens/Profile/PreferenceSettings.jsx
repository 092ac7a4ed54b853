import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  ChoiceSheet,
  ListCard,
  ListRow,
  SectionHeader,
  UnansweredActionBanners,
} from '../../components';
import { LANGUAGE_NAMES } from '../../constants/languages';
import {
  appearanceChanged,
  selectAppearance,
  selectLanguage,
} from '../../features/Preferences/preferencesSlice';
import { showActionError } from '../../features/Profile/actionErrorToast';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUpdateMeMutation } from '../../services/Auth/authApi';
import { LanguageSheet } from './LanguageSheet';

const APPEARANCE_ICONS = {
  system: 'phone-portrait-outline',
  light: 'sunny-outline',
  dark: 'moon-outline',
};

function AppearanceRow() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const appearance = useSelector(selectAppearance);
  const [isChoosing, setIsChoosing] = useState(false);
  const options = Object.entries(APPEARANCE_ICONS).map(([value, icon]) => ({
    value,
    icon,
    title: t(`appearance.${value}`),
  }));

  return (
    <>
      <ListRow
        icon="contrast-outline"
        title={t('appearance.title')}
        subtitle={t(`appearance.${appearance}`)}
        control="chevron"
        onPress={() => setIsChoosing(true)}
      />
      <ChoiceSheet
        title={t('appearance.title')}
        options={options}
        value={appearance}
        isVisible={isChoosing}
        onChange={(value) => dispatch(appearanceChanged(value))}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

function LanguageRow() {
  const { t } = useTranslation('profile');
  const language = useSelector(selectLanguage);
  const [isChoosing, setIsChoosing] = useState(false);

  return (
    <>
      <ListRow
        icon="language-outline"
        title={t('language.title')}
        subtitle={LANGUAGE_NAMES[language]}
        control="chevron"
        onPress={() => setIsChoosing(true)}
      />
      <LanguageSheet isVisible={isChoosing} onClose={() => setIsChoosing(false)} />
    </>
  );
}

function SmsReceiptsRow({ isEnabled }) {
  const { t } = useTranslation('profile');
  const isOnline = useIsOnline();
  const [updateMe, { isLoading, originalArgs }] = useUpdateMeMutation();
  const isChecked = isLoading ? originalArgs.smsReceipts : isEnabled;

  async function toggleReceipts() {
    const { error } = await updateMe({ smsReceipts: !isChecked });
    if (error) {
      showActionError(error, t('notSaved'));
    }
  }

  return (
    <ListRow
      icon="chatbubble-ellipses-outline"
      title={t('smsReceipts.title')}
      subtitle={isOnline ? t('smsReceipts.hint') : t('offline.title')}
      control="switch"
      isChecked={isChecked}
      disabled={!isOnline}
      onPress={toggleReceipts}
    />
  );
}

/** `user` is undefined until it loads. */
export function PreferenceSettings({ user }) {
  const { t } = useTranslation('profile');

  return (
    <>
      <SectionHeader title={t('home.preferences')} />
      <ListCard>
        <AppearanceRow />
        <LanguageRow />
        {user && <SmsReceiptsRow isEnabled={user.smsReceipts} />}
      </ListCard>
      <UnansweredActionBanners />
    </>
  );
}
