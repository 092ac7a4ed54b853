import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '../../components';
import { useFreezeAccountMutation } from '../../services/Profile/securityApi';
import { ConsequenceList } from './ConsequenceList';
import { FreezeDialog } from './FreezeDialog';
import { Introduction } from './Introduction';

const CONSEQUENCE_ICONS = {
  signedOut: 'phone-portrait-outline',
  codes: 'qr-code-outline',
  reopening: 'help-buoy-outline',
};

export function FreezeScreen() {
  const { t } = useTranslation('security');
  const [freezeAccount] = useFreezeAccountMutation();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Screen
      title={t('freeze.title')}
      footer={
        <Button
          label={t('freeze.submit')}
          variant="danger"
          requiresConnection
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Introduction icon="snow-outline" title={t('freeze.heading')} message={t('freeze.message')} />
      <ConsequenceList keyPrefix="security:freeze.consequences" icons={CONSEQUENCE_ICONS} />
      {isConfirming && (
        <FreezeDialog onFreeze={() => freezeAccount()} onClose={() => setIsConfirming(false)} />
      )}
    </Screen>
  );
}
