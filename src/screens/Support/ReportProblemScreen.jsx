import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DiscardGuard,
  ErrorBanner,
  ListCard,
  ListRow,
  Screen,
  SectionHeader,
  TextField,
} from '../../components';
import { describeEntry } from '../../features/Activity/entryText';
import { listTopics, MAX_DESCRIPTION_LENGTH } from '../../features/Support/cases';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { useOpenCaseMutation } from '../../services/Support/supportApi';
import { formatDateTime } from '../../utils/dates';

function ReceiptSummary({ entry }) {
  const { t } = useTranslation('activity');
  const { icon, tone, title, value } = describeEntry(entry, t);

  return (
    <ListCard>
      <ListRow
        icon={icon}
        tone={tone}
        title={title}
        subtitle={formatDateTime(entry.at)}
        value={value}
      />
    </ListCard>
  );
}

/** Opens with the activity `entry` of a receipt. */
export function ReportProblemScreen({ navigation, route }) {
  const { entry } = route.params;
  const { t } = useTranslation('support');
  const [topic, setTopic] = useState(null);
  const [description, setDescription] = useState('');
  const [openCase, { data: openedCase, error, isLoading }] = useOpenCaseMutation();
  const hasDescription = description.trim() !== '';
  const scrollRef = useRef(null);
  const isKeyboardVisible = useIsKeyboardVisible();

  useEffect(() => {
    if (isKeyboardVisible) {
      scrollRef.current?.scrollToEnd();
    }
  }, [isKeyboardVisible]);

  useEffect(() => {
    if (openedCase) {
      navigation.replace('Case', { caseId: openedCase.id });
    }
  }, [navigation, openedCase]);

  return (
    <Screen
      title={t('report.title')}
      scrollRef={scrollRef}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('report.send')}
            requiresConnection
            disabledReason={topic && hasDescription ? undefined : t('report.incomplete')}
            onPress={() => openCase({ activityId: Number(entry.id), topic, description })}
          />
        </>
      }
    >
      <ReceiptSummary entry={entry} />
      <SectionHeader title={t('report.topic')} />
      <ListCard role="radiogroup" aria-label={t('report.topic')}>
        {listTopics(entry.type).map((name) => (
          <ListRow
            key={name}
            title={t(`topics.${name}`)}
            control="radio"
            isChecked={name === topic}
            onPress={() => setTopic(name)}
          />
        ))}
      </ListCard>
      <TextField
        label={t('report.description')}
        hint={t('report.hint', { context: topic })}
        value={description}
        onChangeText={setDescription}
        maxLength={MAX_DESCRIPTION_LENGTH}
        multiline
        textAlignVertical="top"
        inputClassName="!min-h-28 !py-3.5 font-jakarta-medium"
      />
      <DiscardGuard hasInput={hasDescription && !openedCase} isSaving={isLoading} />
    </Screen>
  );
}
