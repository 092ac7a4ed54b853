import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ChipGroup, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { addMonths, formatShortMonth } from '../../features/Activity/months';

const MONTH_OFFSETS = [0, -1, -2, -3, -4, -5];

// Decoding a response can drop the byte order mark, which Excel needs to read UTF-8.
const addByteOrderMark = (text) => text.replace(/^\uFEFF?/, '\uFEFF');

/** Offers the six months that end with `lastMonth`. `downloadCsv(month)` is a mutation's trigger. */
export function MonthlyCsvSheet({
  title,
  message,
  fileNamePrefix,
  initialMonth,
  lastMonth,
  downloadCsv,
  onClose,
}) {
  const { t } = useTranslation('activity');
  const { sharing } = useDevice();
  const [month, setMonth] = useState(initialMonth);
  const [error, setError] = useState(null);

  async function shareStatement() {
    setError(null);
    const result = await downloadCsv(month);
    setError(result.error);
    if (result.error) {
      return;
    }
    const text = addByteOrderMark(result.data);
    await sharing
      .shareTextFile({ text, fileName: `${fileNamePrefix}-${month}.csv`, mimeType: 'text/csv' })
      .catch(() => setError({ code: 'share_failed' }));
  }

  const months = MONTH_OFFSETS.map((offset) => addMonths(lastMonth, offset));

  return (
    <BottomSheet
      isVisible
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('statement.download')}
            icon="download-outline"
            requiresConnection
            onPress={shareStatement}
          />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      <ChipGroup
        label={t('statement.month')}
        options={months.map((value) => ({
          value,
          label: `${formatShortMonth(value)} ${value.slice(0, 4)}`,
        }))}
        value={month}
        hasTwoColumns
        onChange={setMonth}
      />
    </BottomSheet>
  );
}
