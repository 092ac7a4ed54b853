import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ErrorBanner,
  PassCard,
  Screen,
  ScreenList,
  SectionHeader,
  Text,
} from '../../components';
import { isPassRefundable } from '../../features/Passes/passStatus';
import {
  getEarliestExpiry,
  MAX_MERGE_COUNT,
  MIN_MERGE_COUNT,
} from '../../features/Transfers/merging';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../utils/dates';
import { formatLitres, sumRemainingDecilitres } from '../../utils/litres';
import { StalePassesBanner } from '../Passes/StalePassesBanner';

// The summary does not scroll, and larger text would cover the passes.
const MAX_SUMMARY_FONT_SCALE = 1.3;

function Figure({ label, value, className }) {
  return (
    <View className={className}>
      <Text
        variant="secondary"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
      >
        {label}
      </Text>
      <Text variant="heading" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
        {value}
      </Text>
    </View>
  );
}

function MergeSummary({ passes }) {
  const { t } = useTranslation('transfers');
  const now = useServerTime();
  const fuel = t('fuel', {
    litres: formatLitres(sumRemainingDecilitres(passes)),
    grade: t(`grades.${passes[0].grade}`),
  });
  const expiryDates = new Set(passes.map((pass) => formatDate(pass.expiresAt)));

  return (
    <View role="status" className="gap-1">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Figure label={t('merge.newPass')} value={fuel} />
        <Figure label={t('merge.expires')} value={formatDate(getEarliestExpiry(passes))} />
      </View>
      {expiryDates.size > 1 && (
        <Text variant="secondary" color="warning" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {t('merge.expiryNote')}
        </Text>
      )}
      {passes.some((pass) => isPassRefundable(pass, now)) && (
        <Text variant="secondary" color="warning" maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}>
          {t('passes:mergeOffer.endsRefund')}
        </Text>
      )}
    </View>
  );
}

function getDisabledReason(passCount, t) {
  if (passCount > MAX_MERGE_COUNT) {
    return t('merge.tooMany', { passCount: MAX_MERGE_COUNT });
  }
  return passCount < MIN_MERGE_COUNT ? t('merge.tooFew') : undefined;
}

/** The first selected pass decides the grade. `onConfirm` gets the selected ids. */
export function MergeForm({ passes, firstPassId, error, onConfirm }) {
  const { t } = useTranslation('transfers');
  const [selectedIds, setSelectedIds] = useState(firstPassId ? [firstPassId] : []);
  const selectedPasses = passes.filter((pass) => selectedIds.includes(pass.id));
  const grade = selectedPasses[0]?.grade;
  const gradeIds = passes.filter((pass) => pass.grade === grade).map((pass) => pass.id);
  const isAllSelected = selectedPasses.length === gradeIds.length;

  const togglePass = ({ id }) =>
    setSelectedIds(
      selectedIds.includes(id) ? selectedIds.filter((other) => other !== id) : [...selectedIds, id],
    );

  return (
    <Screen
      title={t('merge.title')}
      isScrollable={false}
      footer={
        <>
          <ErrorBanner error={error} />
          {selectedPasses.length >= MIN_MERGE_COUNT && <MergeSummary passes={selectedPasses} />}
          <Button
            label={t('actions.confirm')}
            requiresConnection
            disabledReason={getDisabledReason(selectedPasses.length, t)}
            onPress={() => onConfirm(selectedPasses.map((pass) => pass.id))}
          />
        </>
      }
    >
      <ScreenList
        data={passes}
        keyExtractor={(pass) => pass.id}
        ListHeaderComponent={
          <View className="gap-2">
            <StalePassesBanner />
            <Text color="textSecondary">{t('merge.instructions')}</Text>
            <SectionHeader
              title={t('merge.selectedCount', { passCount: selectedPasses.length })}
              actionLabel={grade && t(isAllSelected ? 'merge.selectNone' : 'merge.selectAll')}
              onAction={() => setSelectedIds(isAllSelected ? [] : gradeIds)}
            />
          </View>
        }
        renderItem={({ item: pass }) => (
          <PassCard
            pass={pass}
            isSelected={selectedIds.includes(pass.id)}
            disabled={Boolean(grade) && pass.grade !== grade}
            onPress={togglePass}
          />
        )}
      />
    </Screen>
  );
}
