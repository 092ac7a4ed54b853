import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorBanner, ListRow, OfflineBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { isPassRefundable } from '../../features/Passes/passStatus';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServerTime } from '../../hooks/useServerTime';
import { useReplacePassCodeMutation } from '../../services/Passes/passesApi';
import { formatDateTime } from '../../utils/dates';
import { preventLineBreaks } from '../../utils/text';
import { showToast } from '../../utils/toast';
import { PassLabelForm } from './PassLabelForm';

function MenuOptions({ pass, onOpenStep, onClose }) {
  const { t } = useTranslation('passes');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const now = useServerTime();

  function openRefund() {
    onClose();
    navigation.navigate('Refund', { passId: pass.id });
  }

  return (
    <>
      <OfflineBanner message={t('menu.offline')} />
      <ListRow
        icon="pricetag-outline"
        title={t('label.title')}
        subtitle={pass.label || t('label.placeholder')}
        control="chevron"
        disabled={!isOnline}
        onPress={() => onOpenStep('label')}
      />
      <ListRow
        icon="refresh"
        title={t('menu.replaceCode')}
        subtitle={t('menu.replaceCodeHint')}
        control="chevron"
        disabled={!isOnline}
        onPress={() => onOpenStep('replaceCode')}
      />
      {isPassRefundable(pass, now) && (
        <ListRow
          icon="cash-outline"
          title={t('menu.refund')}
          subtitle={t('menu.refundHint', {
            time: preventLineBreaks(formatDateTime(pass.refundableUntil)),
          })}
          control="chevron"
          disabled={!isOnline}
          onPress={openRefund}
        />
      )}
    </>
  );
}

function ReplaceCodeConfirmation({ passId, onClose }) {
  const { t } = useTranslation('passes');
  const { haptics } = useDevice();
  const isUnanswered = useHasUnansweredAction();
  const [replacePassCode, { error, isLoading }] = useReplacePassCodeMutation();

  async function replaceCode() {
    const { data } = await replacePassCode(passId);
    if (data) {
      haptics.notifySuccess();
      onClose();
      showToast({ title: t('replaceCode.done'), message: t('replaceCode.doneMessage') });
    }
  }

  return (
    <>
      <Text color="textSecondary">{t('replaceCode.message')}</Text>
      <ErrorBanner error={error} />
      <Button label={t('replaceCode.confirm')} requiresConnection onPress={replaceCode} />
      <Button
        label={t(isLoading || isUnanswered ? 'actions.close' : 'replaceCode.cancel')}
        variant="secondary"
        onPress={onClose}
      />
    </>
  );
}

// Each option is a second step of the same sheet: iOS cannot present a modal while another closes.
export function PassMenu({ pass, isVisible, onClose }) {
  const { t } = useTranslation('passes');
  const [step, setStep] = useState('menu');

  function closeMenu() {
    onClose();
    setStep('menu');
  }

  return (
    <BottomSheet title={t(`${step}.title`)} isVisible={isVisible} onClose={closeMenu}>
      {step === 'menu' && <MenuOptions pass={pass} onOpenStep={setStep} onClose={closeMenu} />}
      {step === 'label' && <PassLabelForm pass={pass} onSaved={closeMenu} />}
      {step === 'replaceCode' && <ReplaceCodeConfirmation passId={pass.id} onClose={closeMenu} />}
    </BottomSheet>
  );
}
