import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  BottomSheet,
  Button,
  Divider,
  ListRow,
  QueryState,
  StaleDataBanner,
} from '../../components';
import { searchRecipients } from '../../features/Fleets/recipientSearch';
import { useRecipientForm } from '../../features/Fleets/useRecipientForm';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { ContactPicker } from '../Transfers/ContactPicker';
import { FormError, PersonFields } from './RecipientFields';
import { describeDelivery, RecipientRow } from './RecipientRow';
import { MIN_SEARCHABLE_COUNT, NoMatches, RecipientSearch } from './RecipientSearch';

/** The saved people, with search. `header` is an element above them. */
export function RecipientChoices({ header, selectedId, onSelect }) {
  const { t } = useTranslation('fleets');
  const query = useGetRecipientsQuery();
  const [search, setSearch] = useState('');
  const recipients = query.data ?? [];

  return (
    <>
      <StaleDataBanner query={query} />
      <RecipientSearch recipientCount={recipients.length} value={search} onChange={setSearch} />
      <FlatList
        data={searchRecipients(recipients, search)}
        renderItem={({ item }) => (
          <RecipientRow
            recipient={item}
            subtitle={describeDelivery(item, t)}
            control="radio"
            isChecked={item.id === selectedId}
            onPress={() => onSelect(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={search ? null : header}
        ListEmptyComponent={
          <QueryState query={query}>{() => (search ? <NoMatches /> : null)}</QueryState>
        }
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

/** Asks who an order is for. `onSelect` gets a saved recipient, or null for the buyer. */
export function RecipientSheet({ selectedId, onSelect, onClose }) {
  const { t } = useTranslation('fleets');
  const { data: recipients = [] } = useGetRecipientsQuery();
  const form = useRecipientForm();
  const [isAdding, setIsAdding] = useState(false);

  async function submitForm() {
    const recipient = await form.submitRecipient();
    if (recipient) {
      onSelect(recipient);
    }
  }

  if (isAdding) {
    return (
      <BottomSheet
        isVisible
        title={t('sheet.someoneNew')}
        onClose={() => setIsAdding(false)}
        footer={
          <>
            <FormError form={form} />
            <Button label={t('sheet.save')} requiresConnection onPress={submitForm} />
          </>
        }
      >
        <ContactPicker onPick={form.applyContact} className="border border-border" />
        <PersonFields form={form} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isVisible
      hasList
      isFullHeight={recipients.length >= MIN_SEARCHABLE_COUNT}
      title={t('sheet.title')}
      onClose={onClose}
    >
      <RecipientChoices
        selectedId={selectedId}
        onSelect={onSelect}
        header={
          <>
            <ListRow
              icon="person-outline"
              title={t('sheet.me')}
              subtitle={t('sheet.meHint')}
              control="radio"
              isChecked={!selectedId}
              onPress={() => onSelect(null)}
            />
            <Divider />
            <ListRow
              icon="person-add-outline"
              title={t('sheet.someoneNew')}
              subtitle={t('sheet.someoneNewHint')}
              control="chevron"
              onPress={() => setIsAdding(true)}
            />
            <Divider />
          </>
        }
      />
    </BottomSheet>
  );
}
