import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorBanner, TextField } from '../../components';
import { formatFillTitle } from '../../features/Manager/managerText';
import { MAX_DESCRIPTION_LENGTH } from '../../features/Support/cases';
import { useOpenLineCaseMutation } from '../../services/Manager/managerApi';
import { formatAmount } from '../../utils/money';
import { FillDetails } from './FillDetails';

/** The caller keeps `description`, so that closing the sheet loses no typed text. */
export function StatementLineSheet({ stationId, line, description, onChangeDescription, onClose }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const [isQuerying, setIsQuerying] = useState(description !== '');
  const [openLineCase, { error }] = useOpenLineCaseMutation();

  function showCase(caseId) {
    onClose();
    navigation.navigate('Case', { caseId });
  }

  async function sendQuery() {
    const { data } = await openLineCase({ stationId, lineId: line.id, description });
    if (data) {
      onChangeDescription('');
      showCase(data.id);
    }
  }

  const footer = isQuerying ? (
    <Button
      label={t('query.send')}
      requiresConnection
      disabledReason={description.trim() === '' && t('query.required')}
      onPress={sendQuery}
    />
  ) : (
    <>
      {line.caseId && <Button label={t('query.open')} onPress={() => showCase(line.caseId)} />}
      <Button
        icon="flag-outline"
        variant="secondary"
        label={t('query.start')}
        onPress={() => setIsQuerying(true)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={formatFillTitle(line.litres, line.fill.grade)}
      onClose={onClose}
      footer={footer}
    >
      {isQuerying ? (
        <TextField
          autoFocus
          multiline
          textAlignVertical="top"
          inputClassName="!min-h-28 !py-3.5 font-jakarta-medium"
          label={t('query.label')}
          maxLength={MAX_DESCRIPTION_LENGTH}
          value={description}
          onChangeText={onChangeDescription}
        />
      ) : (
        <FillDetails
          fill={line.fill}
          rows={[
            { label: t('statement.pumpValue'), value: formatAmount(line.amount) },
            { label: t('statement.commission'), value: formatAmount(line.commission) },
          ]}
        />
      )}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
