import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { BottomSheet, Divider, ListCard, SectionHeader } from '../../components';
import { searchRecipients } from '../../features/Fleets/recipientSearch';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { RecipientRow } from './RecipientRow';
import { NoMatches, RecipientSearch } from './RecipientSearch';

const PREVIEW_COUNT = 3;

/** Offers the saved recipients in Send. It renders only if there are some. */
export function SavedRecipients({ onPick }) {
  const { t } = useTranslation('fleets');
  const { data: recipients = [] } = useGetRecipientsQuery();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [search, setSearch] = useState('');

  function renderRow(recipient) {
    return (
      <RecipientRow
        key={recipient.id}
        recipient={recipient}
        control="chevron"
        onPress={() => {
          setIsSheetVisible(false);
          onPick(recipient);
        }}
      />
    );
  }

  if (recipients.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title={t('saved.title')}
        actionLabel={recipients.length > PREVIEW_COUNT ? t('saved.showAll') : undefined}
        onAction={() => setIsSheetVisible(true)}
      />
      <ListCard>{recipients.slice(0, PREVIEW_COUNT).map(renderRow)}</ListCard>
      <BottomSheet
        hasList
        title={t('saved.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <RecipientSearch recipientCount={recipients.length} value={search} onChange={setSearch} />
        <FlatList
          data={searchRecipients(recipients, search)}
          renderItem={({ item }) => renderRow(item)}
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={NoMatches}
          keyboardShouldPersistTaps="handled"
        />
      </BottomSheet>
    </>
  );
}
