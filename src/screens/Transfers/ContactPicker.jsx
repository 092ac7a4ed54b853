import { useTranslation } from 'react-i18next';

import { Banner, ListCard, ListRow, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useContactPicker } from '../../features/Transfers/useContactPicker';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { formatPhone } from '../../utils/phone';

function PhoneChoice({ name, phones, onChoose }) {
  const { t } = useTranslation('transfers');

  return (
    <ListCard>
      <Text role="heading" variant="section" className="py-3">
        {name ? t('contacts.whichNumber', { name }) : t('contacts.whichNumberUnnamed')}
      </Text>
      {phones.map(({ label, phone }) => (
        <ListRow
          key={phone}
          icon="call-outline"
          title={formatPhone(phone)}
          subtitle={label}
          control="chevron"
          onPress={() => onChoose(phone)}
        />
      ))}
    </ListCard>
  );
}

/** "Choose from contacts" with all its states. It opens no modal, so it also fits in a sheet. */
export function ContactPicker({ onPick, className }) {
  const { t } = useTranslation('transfers');
  const { system } = useDevice();
  const { state, openPicker, choosePhone } = useContactPicker(onPick);
  const [openPickerOnce] = useAsyncAction(openPicker);
  const needsSettings = state.status === 'denied' && !state.canAskAgain;

  return (
    <>
      <ListCard className={className}>
        <ListRow
          icon="people-outline"
          title={t('contacts.choose')}
          subtitle={t('contacts.chooseHint')}
          control="chevron"
          onPress={openPickerOnce}
        />
      </ListCard>
      {state.status === 'choosing' && (
        <PhoneChoice name={state.name} phones={state.phones} onChoose={choosePhone} />
      )}
      {['denied', 'noNumber', 'failed'].includes(state.status) && (
        <Banner
          message={t(`contacts.${state.status}`)}
          actionLabel={needsSettings ? t('contacts.openSettings') : undefined}
          onAction={() => system.openSettings()}
        />
      )}
    </>
  );
}
