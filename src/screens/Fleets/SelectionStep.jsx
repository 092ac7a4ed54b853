import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, OfflineBanner, Screen, SectionHeader } from '../../components';
import { MAX_RECIPIENT_COUNT } from '../../features/Fleets/batchDraft';
import { showToast } from '../../utils/toast';
import { RecipientRow } from './RecipientRow';
import { SearchableList } from './SearchableList';

/** `onContinue` gets the selected recipients, in the order of the list. */
export function SelectionStep({ query, selectedIds, onChange, onContinue }) {
  const { t } = useTranslation('fleets');
  const navigation = useNavigation();
  const selectedIdSet = new Set(selectedIds);
  const isSelected = ({ id }) => selectedIdSet.has(id);
  const selection = query.data?.filter(isSelected) ?? [];

  function selectRecipients(recipients) {
    const ids = [...new Set([...selection, ...recipients].map(({ id }) => id))];
    if (ids.length > MAX_RECIPIENT_COUNT) {
      showToast({ type: 'info', title: t('selection.limit', { limit: MAX_RECIPIENT_COUNT }) });
    }
    onChange(ids.slice(0, MAX_RECIPIENT_COUNT));
  }

  function toggleRecipient(recipient) {
    if (isSelected(recipient)) {
      onChange(selectedIds.filter((id) => id !== recipient.id));
    } else {
      selectRecipients([recipient]);
    }
  }

  function renderToolbar(matches) {
    const isFull = selection.length === MAX_RECIPIENT_COUNT || matches.every(isSelected);
    return (
      <SectionHeader
        title={t('selection.count', { count: selection.length })}
        actionLabel={t(isFull ? 'selection.clear' : 'selection.all')}
        onAction={() => (isFull ? onChange([]) : selectRecipients(matches))}
      />
    );
  }

  return (
    <Screen
      overline={t('step', { number: 1 })}
      title={t('selection.title')}
      isScrollable={false}
      action={{
        icon: 'person-add-outline',
        label: t('recipient.add'),
        onPress: () => navigation.navigate('Recipient'),
      }}
      footer={
        <Button
          label={t('selection.continue', { count: selection.length })}
          requiresConnection
          disabledReason={selection.length === 0 ? t('selection.required') : undefined}
          onPress={() => onContinue(selection)}
        />
      }
    >
      <SearchableList
        query={query}
        header={query.data && <OfflineBanner />}
        renderToolbar={renderToolbar}
        renderRow={(recipient) => (
          <RecipientRow
            recipient={recipient}
            control="checkbox"
            isChecked={isSelected(recipient)}
            onPress={() => toggleRecipient(recipient)}
          />
        )}
        emptyState={{
          icon: 'people-outline',
          title: t('recipients.emptyTitle'),
          message: t('recipients.emptyMessage'),
        }}
      />
    </Screen>
  );
}
