import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, DetailRows, Screen, SuccessHeader, Text } from '../../components';
import { formatDateTime } from '../../utils/dates';
import { BatchCard } from './BatchCard';

export function BatchResult({ batch }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('result.viewBatch')}
            onPress={() => navigation.replace('Batch', { batchId: batch.id })}
          />
          <Button
            label={t('actions.done')}
            variant="secondary"
            onPress={() => navigation.popTo('Fleet')}
          />
        </>
      }
    >
      <SuccessHeader
        title={t('result.title')}
        message={t(`kinds.${batch.kind}.sent`, { count: batch.recipientCount })}
      >
        <BatchCard batch={batch} />
      </SuccessHeader>
      <DetailRows rows={[{ label: t('result.date'), value: formatDateTime(batch.createdAt) }]}>
        <Text variant="secondary" color="textSecondary" className="py-3">
          {t(`kinds.${batch.kind}.next`)}
        </Text>
      </DetailRows>
    </Screen>
  );
}
