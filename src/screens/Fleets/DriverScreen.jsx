import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ListCard, ListRow, QueryState, Screen } from '../../components';
import { EMPTY_DRAFT } from '../../features/Fleets/batchDraft';
import { buildSendAgainParams } from '../../features/Fleets/delivery';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useGetDriverQuery } from '../../services/Fleets/fleetsApi';
import { RestrictionBanner } from '../Security/RestrictionBanner';
import { DriverFills, formatRate } from './DriverFills';
import { DriverPass } from './DriverPass';
import { describeContact, describeLimits } from './RecipientRow';
import { TotalsCard } from './TotalsCard';

function DriverControls({ detail: { driver, usualLitresPer100Km } }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();

  return (
    <ListCard>
      <ListRow
        icon="options-outline"
        title={t('limits.title')}
        subtitle={describeLimits(driver, t) || t('limits.none')}
        control="chevron"
        onPress={() => navigation.navigate('Recipient', { recipient: driver, isForLimits: true })}
      />
      {usualLitresPer100Km && (
        <ListRow
          icon="speedometer-outline"
          title={formatRate(usualLitresPer100Km, t)}
          subtitle={t('fills.usualRate')}
        />
      )}
    </ListCard>
  );
}

/** A driver gets more from the owner's passes. For anyone else, the last send is bought again. */
function SendButton({ driver }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const draft = {
    ...EMPTY_DRAFT,
    recipientIds: [driver.id],
    kind: 'driver_pass',
    grade: driver.lastSend.grade,
  };

  return driver.isDriver ? (
    <Button
      label={t('driver.sendMore')}
      requiresConnection
      onPress={() => navigation.navigate('BulkSend', { draft })}
    />
  ) : (
    <Button
      label={t('sendAgain')}
      icon="repeat"
      requiresConnection
      onPress={() => openTab('Buy', buildSendAgainParams(driver))}
    />
  );
}

/** Anyone who has had a code by SMS, whether a driver or not. */
export function DriverScreen({ navigation, route }) {
  const { t } = useTranslation('fleets');
  const query = useGetDriverQuery(route.params.recipientId);

  if (!query.data) {
    return (
      <Screen title={t('title')}>
        <QueryState query={query} />
      </Screen>
    );
  }
  const { driver, passes } = query.data;
  const openEditor = () => navigation.navigate('Recipient', { recipient: driver });

  return (
    <Screen
      overline={describeContact(driver)}
      title={driver.name}
      isScrollable={false}
      action={
        !driver.isRemoved && { icon: 'pencil', label: t('recipient.edit'), onPress: openEditor }
      }
      footer={!driver.isRemoved && <SendButton driver={driver} />}
    >
      <DriverFills
        recipientId={driver.id}
        driverQuery={query}
        header={
          <>
            <RestrictionBanner />
            {driver.isRemoved && <Banner tone="neutral" message={t('driver.removed')} />}
            <TotalsCard drivers={[driver]} />
            {passes.map((pass) => (
              <DriverPass key={pass.id} pass={pass} driver={driver} />
            ))}
            {driver.isDriver && !driver.isRemoved && <DriverControls detail={query.data} />}
          </>
        }
      />
    </Screen>
  );
}
