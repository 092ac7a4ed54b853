import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, LinkRow, ListCard, Text, UserInitials } from '../../components';
import { formatPhone } from '../../utils/phone';
import { NameSheet } from './NameSheet';

export function AccountCard({ user: { displayName, phone, companyName } }) {
  const { t } = useTranslation('profile');
  const [isEditing, setIsEditing] = useState(false);

  return (
    <ListCard>
      <View className="flex-row items-center gap-3 py-4">
        <View aria-hidden className="h-12 w-12 items-center justify-center rounded-full bg-primary">
          <UserInitials displayName={displayName} />
        </View>
        <View className="flex-1">
          <Text variant="section" maxFontSizeMultiplier={1.4}>
            {displayName || t('name.missing')}
          </Text>
          <Text color="textSecondary" maxFontSizeMultiplier={1.4}>
            {formatPhone(phone)}
          </Text>
        </View>
        <IconButton
          icon="pencil"
          variant="accent"
          label={t('name.edit')}
          onPress={() => setIsEditing(true)}
        />
        {isEditing && (
          <NameSheet
            initialName={displayName}
            hint={t('name.hint')}
            onClose={() => setIsEditing(false)}
          />
        )}
      </View>
      <LinkRow route="ChangeNumber" icon="swap-horizontal" title={t('security:number.title')} />
      <LinkRow
        route="Company"
        icon="business-outline"
        title={t('company.title')}
        subtitle={companyName || t('company.hint')}
      />
    </ListCard>
  );
}
