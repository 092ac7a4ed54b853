import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, Chip, ErrorBanner, Text } from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { addMonths, formatMonth } from '../../features/Activity/months';
import { useDownloadStatementMutation } from '../../services/Activity/activityApi';

const MONTH_OFFSETS = [0, -1, -2, -3, -4, -5];

// Decoding a response can drop the byte order mark, which Excel needs to read UTF-8.
const addByteOrderMark = (text) => text.replace(/^\uFEFF?/, '\uFEFF');

/** Offers the six months that end with `lastMonth`. */
export function StatementSheet({ initialMonth, lastMonth, onClose }) {
  const { t } = useTranslation('activity');
  const { sharing } = useDevice();
  const [downloadStatement] = useDownloadStatementMutation();
  const [month, setMonth] = useState(initialMonth);
  const [error, setError] = useState(null);

  async function shareStatement() {
    const result = await downloadStatement(month);
    setError(result.error);
    if (result.error) {
      return;
    }
    const text = addByteOrderMark(result.data);
    await sharing
      .shareTextFile({ text, fileName: `zadza-statement-${month}.csv`, mimeType: 'text/csv' })
      .catch(() => setError({ code: 'share_failed' }));
  }

  return (
    <BottomSheet
      isVisible
      title={t('statement.title')}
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
      <Text color="textSecondary">{t('statement.message')}</Text>
      <View
        role="radiogroup"
        aria-label={t('statement.month')}
        className="flex-row flex-wrap gap-2"
      >
        {MONTH_OFFSETS.map((offset) => addMonths(lastMonth, offset)).map((choice) => (
          <Chip
            key={choice}
            label={formatMonth(choice)}
            isSelected={choice === month}
            onPress={() => setMonth(choice)}
            className="grow basis-2/5"
          />
        ))}
      </View>
    </BottomSheet>
  );
}
