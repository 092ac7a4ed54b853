import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorBanner, TextField } from '../../components';
import { formatDeduction, formatFillTitle } from '../../features/Manager/managerText';
import { canOpenCase, MAX_DESCRIPTION_LENGTH } from '../../features/Support/cases';
import { useOpenLineCaseMutation } from '../../services/Manager/managerApi';
import { useGetLatestCaseQuery } from '../../services/Support/supportApi';
import { formatAmount } from '../../utils/money';
import { FillDetails } from './FillDetails';

/** The caller keeps `description`, so that closing the sheet loses no typed text. */
export function StatementLineSheet({ stationId, line, description, onChangeDescription, onClose }) {
  const { t } = useTranslation('manager');
  const navigation = useNavigation();
  const [isQuerying, setIsQuerying] = useState(description !== '');
  const [openLineCase, { error }] = useOpenLineCaseMutation();
  // The server takes one unanswered case for a fill, whichever of its lines it is about.
  const { currentData: latestCase } = useGetLatestCaseQuery(line.fill.id);
  const caseId = latestCase?.id ?? line.caseId;

  function showCase(id) {
    onClose();
    navigation.navigate('Case', { caseId: id });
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
      {caseId && <Button label={t('query.open')} onPress={() => showCase(caseId)} />}
      {canOpenCase(latestCase) && (
        <Button
          icon="flag-outline"
          variant="secondary"
          label={t('query.start')}
          onPress={() => setIsQuerying(true)}
        />
      )}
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
            line.kind !== 'fill' && {
              label: t('statement.kind'),
              value: t(`statement.kinds.${line.kind}`),
            },
            { label: t('statement.pumpValue'), value: formatAmount(line.amount) },
            { label: t('statement.commission'), value: formatDeduction(line.commission) },
          ]}
        />
      )}
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
