import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, ErrorBanner, IconButton, ListRow, Text } from '../../components';
import { stepTime } from '../../features/Manager/openingTimes';
import { useSetStationHoursMutation } from '../../services/Manager/managerApi';

const DEFAULT_HOURS = { opensAt: '06:00', closesAt: '22:00' };
const ALWAYS_OPEN = { opensAt: null, closesAt: null };

function TimeStepper({ label, time, onChange }) {
  const { t } = useTranslation('manager');

  return (
    <View className="flex-row flex-wrap items-center gap-x-3">
      <Text variant="bodyBold" className="grow">
        {label}
      </Text>
      <View className="flex-row items-center gap-3">
        <IconButton
          icon="remove"
          variant="accent"
          label={t('forecourt.earlier', { label })}
          onPress={() => onChange(stepTime(time, -1))}
        />
        <Text role="status" variant="title">
          {time}
        </Text>
        <IconButton
          icon="add"
          variant="accent"
          label={t('forecourt.later', { label })}
          onPress={() => onChange(stepTime(time, 1))}
        />
      </View>
    </View>
  );
}

/** `initialHours` is `{opensAt, closesAt}`, or null for a station that never closes. */
export function HoursSheet({ stationId, initialHours, onClose }) {
  const { t } = useTranslation(['manager', 'stations']);
  const [isAlwaysOpen, setIsAlwaysOpen] = useState(!initialHours);
  const [hours, setHours] = useState(initialHours ?? DEFAULT_HOURS);
  const [setStationHours, { error }] = useSetStationHoursMutation();

  async function saveHours() {
    const result = await setStationHours({ stationId, ...(isAlwaysOpen ? ALWAYS_OPEN : hours) });
    if (!result.error) {
      onClose();
    }
  }

  return (
    <BottomSheet
      isVisible
      title={t('forecourt.hours')}
      onClose={onClose}
      footer={<Button label={t('forecourt.save')} requiresConnection onPress={saveHours} />}
    >
      <ListRow
        title={t('stations:hours.alwaysOpen')}
        control="switch"
        isChecked={isAlwaysOpen}
        onPress={() => setIsAlwaysOpen(!isAlwaysOpen)}
      />
      {!isAlwaysOpen &&
        Object.keys(DEFAULT_HOURS).map((field) => (
          <TimeStepper
            key={field}
            label={t(`forecourt.${field}`)}
            time={hours[field]}
            onChange={(time) => setHours({ ...hours, [field]: time })}
          />
        ))}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
