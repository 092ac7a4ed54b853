import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  DiscardGuard,
  Divider,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  Spinner,
  Text,
  TextField,
} from '../../components';
import { useDevice } from '../../device/DeviceContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { useIsOnline } from '../../hooks/useIsOnline';
import {
  useImportRecipientsMutation,
  usePreviewImportMutation,
} from '../../services/Fleets/fleetsApi';
import { ImportPreview, ImportResult } from './ImportPreview';

// In Base64, this stays under the server's limit for a request.
const MAX_FILE_SIZE = 180_000;
// The server reads headings in English only.
const SAMPLE_ROWS = [
  ['Name', 'Phone', 'Plate'],
  ['Farai', '0771234567', 'AFG 4821'],
];

function FormatCard() {
  const { t } = useTranslation('fleets');

  return (
    <Card className="gap-3">
      <Text>{t('import.format')}</Text>
      <View className="rounded-field border border-border">
        {SAMPLE_ROWS.map((cells, index) => (
          <View key={cells[0]}>
            {index > 0 && <Divider />}
            <View className="flex-row gap-2 px-3 py-2">
              {cells.map((cell, columnIndex) => (
                <Text
                  key={cell}
                  variant={index === 0 ? 'secondaryBold' : 'secondary'}
                  maxFontSizeMultiplier={1}
                  style={{ flex: [2, 4, 3][columnIndex] }}
                >
                  {cell}
                </Text>
              ))}
            </View>
          </View>
        ))}
      </View>
      <Text variant="secondary" color="textSecondary">
        {t('import.optionalColumns')}
      </Text>
    </Card>
  );
}

function SourceStep({ text, error, onChangeText, onPickFile, onSubmitText }) {
  const { t } = useTranslation('fleets');
  const isOnline = useIsOnline();
  const [pickFile, isPicking] = useAsyncAction(onPickFile);
  const hasText = text.trim() !== '';

  return (
    <Screen
      title={t('import.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('import.check')}
            requiresConnection
            disabledReason={hasText ? undefined : t('import.sourceRequired')}
            onPress={onSubmitText}
          />
        </>
      }
    >
      <FormatCard />
      <ListCard>
        <ListRow
          icon="document-text-outline"
          title={t('import.chooseFile')}
          subtitle={t('import.chooseFileHint')}
          control="chevron"
          trailing={isPicking && <Spinner />}
          disabled={!isOnline}
          onPress={pickFile}
        />
      </ListCard>
      <TextField
        label={t('import.paste')}
        multiline
        textAlignVertical="top"
        autoCapitalize="none"
        autoCorrect={false}
        inputClassName="h-32 font-jakarta-medium"
        value={text}
        onChangeText={onChangeText}
      />
      <DiscardGuard hasInput={hasText} />
    </Screen>
  );
}

export function ImportScreen() {
  const { files } = useDevice();
  const [previewImport, preview] = usePreviewImportMutation();
  const [importRecipients, result] = useImportRecipientsMutation();
  const [text, setText] = useState('');
  const [fileError, setFileError] = useState(null);
  const isUnanswered = useHasUnansweredAction();

  function clearPreview() {
    setFileError(null);
    preview.reset();
    result.reset();
  }

  usePreventRemove(Boolean(preview.data) && !result.data && !isUnanswered, () => {
    if (!result.isLoading) {
      clearPreview();
    }
  });

  async function previewFile() {
    clearPreview();
    try {
      const file = await files.pickFile();
      if (file?.size > MAX_FILE_SIZE) {
        setFileError({ code: 'import_too_large' });
      } else if (file) {
        await previewImport({ fileBase64: await file.base64() });
      }
    } catch {
      setFileError({ code: 'import_file_failed' });
    }
  }

  function previewText() {
    clearPreview();
    return previewImport({ text });
  }

  if (result.data) {
    return <ImportResult rows={result.data.rows} />;
  }
  if (preview.data) {
    return (
      <ImportPreview
        rows={preview.data.rows}
        error={result.error}
        onConfirm={() => importRecipients(preview.originalArgs)}
        onBack={clearPreview}
      />
    );
  }
  return (
    <SourceStep
      text={text}
      error={fileError ?? preview.error}
      onChangeText={(newText) => {
        clearPreview();
        setText(newText);
      }}
      onPickFile={previewFile}
      onSubmitText={previewText}
    />
  );
}
