import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, PassCard } from '../../components';
import { useOpenTab } from '../../hooks/useOpenTab';
import { formatDate } from '../../utils/dates';

/** A pass that has no code: it says what happened and offers the next step. */
export function InactivePass({ pass }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const openTab = useOpenTab();

  return (
    <>
      <PassCard pass={pass} />
      <Banner
        tone="neutral"
        message={t(`inactive.${pass.status}`, { date: formatDate(pass.expiresAt) })}
      />
      {pass.status === 'pending_transfer' ? (
        <Button
          label={t('actions.viewTransfer')}
          onPress={() => navigation.navigate('Transfer', { passId: pass.id })}
        />
      ) : (
        <Button
          label={t('actions.viewPasses')}
          variant="secondary"
          onPress={() => openTab('Passes')}
        />
      )}
    </>
  );
}
