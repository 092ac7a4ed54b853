import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { Card, IconButton, ListRow } from '../../components';
import {
  nameOfferDeclined,
  selectIsNameOffered,
} from '../../features/Preferences/preferencesSlice';
import { authApi } from '../../services/Auth/authApi';
import { NameSheet } from './NameSheet';

/** After a sign-in to an account with no name. It is one row, so it blocks nothing. */
export function NameOffer() {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const isOffered = useSelector(selectIsNameOffered);
  const user = authApi.endpoints.getMe.useQueryState().data;
  const [isEditing, setIsEditing] = useState(false);

  if (!isOffered || !user || user.displayName) return null;
  return (
    <Card isPadded={false} className="flex-row items-center pl-4 pr-1">
      <View className="flex-1">
        <ListRow
          icon="person-add-outline"
          title={t('name.missing')}
          subtitle={t('name.hint')}
          onPress={() => setIsEditing(true)}
        />
      </View>
      <IconButton
        icon="close"
        variant="plain"
        label={t('name.decline')}
        onPress={() => dispatch(nameOfferDeclined())}
      />
      {isEditing && <NameSheet hint={t('name.hint')} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
