import { useTranslation } from 'react-i18next';

import { EmptyState, IconButton, TextField } from '../../components';

export const MIN_SEARCHABLE_COUNT = 8;

/** It renders only for a list that is too long to take in at a glance. */
export function RecipientSearch({ recipientCount, value, onChange }) {
  const { t } = useTranslation('fleets');

  if (recipientCount < MIN_SEARCHABLE_COUNT && !value) {
    return null;
  }
  return (
    <TextField
      label={t('search.label')}
      isLabelHidden
      placeholder={t('actions.search')}
      icon="search"
      autoCorrect={false}
      returnKeyType="search"
      value={value}
      onChangeText={onChange}
      trailing={
        Boolean(value) && (
          <IconButton
            icon="close-circle"
            variant="plain"
            label={t('search.clear')}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}

export function NoMatches() {
  const { t } = useTranslation('fleets');

  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
}
