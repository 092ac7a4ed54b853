import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  CardList,
  DetailRows,
  ErrorBanner,
  ListRow,
  Screen,
  SuccessHeader,
  Text,
} from '../../components';
import { describeContact, describeLimits, RecipientRow } from './RecipientRow';

const countUpdates = (rows) => rows.filter(({ recipientId }) => recipientId).length;

function InvalidRow({ row: { lineNumber, name, phone, plate, error } }) {
  const { t } = useTranslation('fleets');

  return (
    <ListRow
      icon="alert-circle-outline"
      tone="warning"
      title={[t('import.row', { lineNumber }), name].filter(Boolean).join(' · ')}
      subtitle={
        <>
          {phone || plate ? `${[phone, plate].filter(Boolean).join(' · ')}\n` : null}
          <Text variant="secondaryBold" color="warning">
            {t(`import.rowErrors.${error}`)}
          </Text>
        </>
      }
    />
  );
}

function ValidRow({ row }) {
  const { t } = useTranslation('fleets');

  return (
    <RecipientRow
      recipient={row}
      subtitle={
        <>
          {[describeContact(row), describeLimits(row, t)].filter(Boolean).join('\n')}
          {row.recipientId && (
            <Text variant="secondaryBold" color="accent">
              {`\n${t('import.update')}`}
            </Text>
          )}
        </>
      }
    />
  );
}

/** The rows that an import would save, with the invalid ones first. */
export function ImportPreview({ rows, error, onConfirm, onBack }) {
  const { t } = useTranslation('fleets');
  const invalidRows = rows.filter((row) => row.error);
  const validRows = rows.filter((row) => !row.error);
  const hasErrors = invalidRows.length > 0;

  return (
    <Screen
      title={t('import.previewTitle')}
      isScrollable={false}
      footer={
        hasErrors ? (
          <Button label={t('import.fixRows')} onPress={onBack} />
        ) : (
          <>
            <ErrorBanner error={error} />
            <Button
              label={t('import.confirm', { count: rows.length })}
              requiresConnection
              onPress={onConfirm}
            />
          </>
        )
      }
    >
      <CardList
        data={[...invalidRows, ...validRows]}
        keyExtractor={({ lineNumber }) => String(lineNumber)}
        header={
          hasErrors ? (
            <Banner
              title={t('import.errorCount', { count: invalidRows.length })}
              message={t('import.allOrNothing')}
            />
          ) : (
            <Banner tone="accent" message={t('import.ready')} />
          )
        }
        renderRow={(row) => (row.error ? <InvalidRow row={row} /> : <ValidRow row={row} />)}
      />
    </Screen>
  );
}

export function ImportResult({ rows }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const updateCount = countUpdates(rows);

  return (
    <Screen
      footer={
        <>
          <Button label={t('sendFuel')} onPress={() => navigation.replace('BulkSend')} />
          <Button label={t('actions.done')} variant="secondary" onPress={navigation.goBack} />
        </>
      }
    >
      <SuccessHeader
        title={t('import.done', { count: rows.length })}
        message={t('import.doneMessage')}
      >
        <DetailRows
          rows={[
            { label: t('import.added'), value: String(rows.length - updateCount) },
            { label: t('import.updated'), value: String(updateCount) },
          ]}
        />
      </SuccessHeader>
    </Screen>
  );
}
