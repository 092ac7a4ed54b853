import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { Button, EmptyState } from '../../components';
import { signOut } from '../../features/Auth/signOut';
import { getDebtValues, getFuelValues } from '../../features/Transfers/transferText';
import { useGoBack } from '../../hooks/useGoBack';

const APPEARANCES = {
  claimed: { icon: 'checkmark-done-outline', tone: 'neutral' },
  claimedByYou: { icon: 'checkmark-done-outline', tone: 'accent' },
  declined: { icon: 'arrow-undo-outline', tone: 'neutral' },
  cancelled: { icon: 'close-circle-outline', tone: 'neutral' },
  expired: { icon: 'hourglass-outline', tone: 'warning' },
  wrongNumber: { icon: 'call-outline', tone: 'warning' },
  own: { icon: 'paper-plane-outline', tone: 'accent' },
  notFound: { icon: 'unlink-outline', tone: 'danger' },
};

/** Why a link cannot be claimed. `transfer` is undefined for the state 'notFound'. */
export function ClaimNotice({ state, transfer }) {
  const { t } = useTranslation('transfers');
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const values = transfer && {
    ...getFuelValues(transfer, t),
    ...getDebtValues(transfer),
    digits: transfer.toPhoneEnding,
  };

  return (
    <EmptyState
      {...APPEARANCES[state]}
      title={t(`claim.states.${state}.title`)}
      message={t(`claim.states.${state}.message`, values)}
    >
      {state === 'own' && (
        <Button
          label={t('passes:actions.viewTransfer')}
          onPress={() => navigation.navigate('Transfer', { token: transfer.claimToken })}
        />
      )}
      {state === 'wrongNumber' && (
        <Button
          label={t('claim.switchAccount')}
          requiresConnection
          onPress={() => dispatch(signOut())}
        />
      )}
      <Button label={t('actions.done')} variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}
