import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListCard, SectionHeader, StaleDataBanner } from '../../components';
import { useGetRecipientsQuery } from '../../services/Fleets/fleetsApi';
import { describeDelivery, RecipientRow } from './RecipientRow';
import { MIN_SEARCHABLE_COUNT } from './RecipientSearch';
import { RecipientChoices } from './RecipientSheet';

const PREVIEW_COUNT = 3;

const getLastSendTime = ({ lastSend }) => (lastSend ? Date.parse(lastSend.at) : 0);

/** Offers the saved recipients in Send, the latest first. It renders only if there are some. */
export function SavedRecipients({ onPick }) {
  const { t } = useTranslation('fleets');
  const query = useGetRecipientsQuery();
  const recipients = query.data ?? [];
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const recentRecipients = [...recipients]
    .sort((first, second) => getLastSendTime(second) - getLastSendTime(first))
    .slice(0, PREVIEW_COUNT);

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
      <StaleDataBanner query={query} />
      <ListCard>
        {recentRecipients.map((recipient) => (
          <RecipientRow
            key={recipient.id}
            recipient={recipient}
            subtitle={describeDelivery(recipient, t)}
            control="chevron"
            onPress={() => onPick(recipient)}
          />
        ))}
      </ListCard>
      <BottomSheet
        hasList
        isFullHeight={recipients.length >= MIN_SEARCHABLE_COUNT}
        title={t('saved.title')}
        isVisible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
      >
        <RecipientChoices onSelect={onPick} />
      </BottomSheet>
    </>
  );
}
