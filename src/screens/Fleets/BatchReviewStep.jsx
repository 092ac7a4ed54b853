import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, CardList, DetailRows, ErrorBanner, Screen, Text } from '../../components';
import { buildPlanBody, sumRowDecilitres } from '../../features/Fleets/batchDraft';
import { isActionUnconfirmed } from '../../services/apiError';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useGetBatchPreviewQuery } from '../../services/Fleets/fleetsApi';
import { formatDate } from '../../utils/dates';
import { formatLitres, toDecilitres, toLitresString } from '../../utils/litres';
import { StalePassesBanner } from '../Passes/StalePassesBanner';
import { NameSheet } from '../Profile/NameSheet';
import { BatchCard } from './BatchCard';
import { describeContact, RecipientRow } from './RecipientRow';

function AddNameButton() {
  const { t } = useTranslation('fleets');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  return (
    <>
      <Button
        label={t('review.addName')}
        requiresConnection
        onPress={() => setIsSheetVisible(true)}
      />
      {isSheetVisible && (
        <NameSheet hint={t('review.nameHint')} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  );
}

function BatchError({ error, name }) {
  const { t } = useTranslation('fleets');
  const title = t(name ? 'review.rowRefused' : 'review.refused', { name });

  return <ErrorBanner error={error} title={isActionUnconfirmed(error) ? undefined : title} />;
}

export function BatchReviewStep({
  order,
  balances,
  error: sendError,
  isSending,
  onConfirm,
  onRemoveRow,
}) {
  const { t } = useTranslation('fleets');
  const { data: user } = useGetMeQuery();
  const { kind, grade, rows } = order;
  const totalDecilitres = sumRowDecilitres(rows);
  const litres = toLitresString(totalDecilitres);
  const preview = useGetBatchPreviewQuery(buildPlanBody(order));
  const fractionDecilitres = toDecilitres(preview.currentData?.fractionLitres ?? '0');
  const balance = balances.find((row) => row.grade === grade);
  const keptDecilitres = (balance?.decilitres ?? 0) - totalDecilitres - fractionDecilitres;
  // While `isSending`, a refetched preview or balance can already exclude the batch's litres.
  const error = isSending ? undefined : (sendError ?? preview.error);
  const refusedRow = rows[error?.details?.rowIndex];

  function describeRow(recipient, index) {
    const expiresAt = preview.currentData?.rows[index].expiresAt;
    const expiry = expiresAt && t('passCard.expires', { date: formatDate(expiresAt) });
    return [describeContact(recipient), expiry].filter(Boolean).join('\n');
  }

  function renderAction() {
    if (user?.displayName === '') {
      return <AddNameButton />;
    }
    return refusedRow && rows.length > 1 ? (
      <Button label={t('review.removeRow')} onPress={() => onRemoveRow(refusedRow)} />
    ) : (
      <Button
        label={t('review.confirm', { litres: formatLitres(totalDecilitres) })}
        icon="paper-plane-outline"
        requiresConnection
        isLoading={preview.isFetching}
        onPress={onConfirm}
      />
    );
  }

  return (
    <Screen
      overline={t('step', { number: 3 })}
      title={t('review.title')}
      isScrollable={false}
      footer={
        <>
          {error && <BatchError error={error} name={refusedRow?.recipient.name} />}
          {renderAction()}
        </>
      }
    >
      <CardList
        data={rows}
        extraData={preview.currentData}
        keyExtractor={({ recipient }) => recipient.id}
        header={
          <>
            <StalePassesBanner />
            <BatchCard batch={{ kind, grade, litres, recipientCount: rows.length }} />
            <DetailRows
              rows={[
                { label: t('review.source'), value: t('review.earliestExpiry') },
                !isSending &&
                  keptDecilitres >= 0 && {
                    label: t('review.youKeep'),
                    value: formatLitres(keptDecilitres),
                  },
                fractionDecilitres > 0 && {
                  label: t('review.fraction'),
                  value: formatLitres(fractionDecilitres),
                },
              ]}
            >
              <Text variant="secondary" color="textSecondary" className="py-3">
                {t(`kinds.${kind}.note`)}
              </Text>
            </DetailRows>
          </>
        }
        renderRow={({ recipient, decilitres }, index) => (
          <RecipientRow
            recipient={recipient}
            subtitle={describeRow(recipient, index)}
            value={formatLitres(decilitres)}
          />
        )}
      />
    </Screen>
  );
}
