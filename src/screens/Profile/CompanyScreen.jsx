import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  ErrorBanner,
  OfflineBanner,
  QueryState,
  Screen,
  StaleDataBanner,
  Text,
  TextField,
} from '../../components';
import { useGetMeQuery, useUpdateMeMutation } from '../../services/Auth/authApi';
import { showToast } from '../../utils/toast';

const FIELDS = {
  companyName: { maxLength: 100, autoCapitalize: 'words', autoComplete: 'organization' },
  companyAddress: { maxLength: 200, autoCapitalize: 'words', autoComplete: 'street-address' },
  taxNumber: { maxLength: 30, autoCapitalize: 'characters', autoCorrect: false },
};

export function CompanyScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const userQuery = useGetMeQuery();
  const [updateMe, { error, isLoading, isSuccess }] = useUpdateMeMutation();
  // Only the edited fields are sent, so that another phone's change to the others stays.
  const [edits, setEdits] = useState({});
  const hasEdits = Object.keys(edits).length > 0;

  useEffect(() => {
    if (isSuccess) {
      showToast({ title: t('company.saved') });
      navigation.goBack();
    }
  }, [isSuccess, navigation, t]);

  return (
    <Screen
      title={t('company.title')}
      footer={
        <Button
          label={t('save')}
          requiresConnection
          disabled={!hasEdits}
          onPress={() => updateMe(edits)}
        />
      }
    >
      <DiscardGuard hasInput={hasEdits && !isSuccess} isSaving={isLoading} />
      <QueryState query={userQuery}>
        {(user) => (
          <>
            <OfflineBanner />
            <StaleDataBanner query={userQuery} />
            <Text color="textSecondary">{t('company.introduction')}</Text>
            {Object.entries(FIELDS).map(([name, inputProps]) => (
              <TextField
                key={name}
                label={t(`company.${name}`)}
                value={edits[name] ?? user[name] ?? ''}
                onChangeText={(text) => setEdits({ ...edits, [name]: text })}
                {...inputProps}
              />
            ))}
            <ErrorBanner error={error} />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
