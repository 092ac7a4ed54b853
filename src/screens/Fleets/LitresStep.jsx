import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Banner,
  Button,
  CardList,
  ChipGroup,
  FieldError,
  LitresCard,
  LitresField,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { buildRows, findBlockerKey, sumRowDecilitres } from '../../features/Fleets/batchDraft';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatLitres, parseOptionalLitres, toLitresInput } from '../../utils/litres';
import { StalePassesBanner } from '../Passes/StalePassesBanner';
import { KIND_ICONS } from './BatchCard';

const SUGGESTED_DECILITRES = [100, 200, 400, 600];

function KindPicker({ kind, recipients, onChange }) {
  const { t } = useTranslation('fleets');
  const codeUserCount = recipients.filter(({ deliveryMethod }) => deliveryMethod === 'code').length;

  return (
    <View className="gap-2">
      <ChipGroup
        label={t('litresStep.kind')}
        options={Object.keys(KIND_ICONS).map((value) => ({
          value,
          label: t(`kinds.${value}.title`),
        }))}
        value={kind}
        onChange={onChange}
      />
      <Text variant="secondary" color="textSecondary">
        {t(`kinds.${kind}.hint`)}
      </Text>
      {kind === 'gift' && codeUserCount > 0 && (
        <Banner message={t('litresStep.needsCode', { count: codeUserCount })} />
      )}
    </View>
  );
}

function EqualAmount({ text, onChangeText }) {
  const { t } = useTranslation('fleets');
  const { decilitres, errorKey } = parseOptionalLitres(text);

  return (
    <LitresCard
      label={t('litresStep.each')}
      value={text}
      error={errorKey && t(errorKey)}
      onChangeText={onChangeText}
    >
      <ChipGroup
        label={t('litresStep.suggestions')}
        options={SUGGESTED_DECILITRES.map((value) => ({ value, label: formatLitres(value) }))}
        value={decilitres}
        onChange={(value) => onChangeText(toLitresInput(value))}
      />
    </LitresCard>
  );
}

function IndividualAmount({ row: { recipient, text, errorKey }, onChangeText }) {
  const { t } = useTranslation('fleets');

  return (
    <View className="gap-1 py-2">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="bodyBold">{recipient.name}</Text>
          {Boolean(recipient.plate) && (
            <Text variant="secondary" color="textSecondary">
              {recipient.plate}
            </Text>
          )}
        </View>
        <LitresField
          label={t('litresStep.forRecipient', { name: recipient.name })}
          isLabelHidden
          placeholder="0"
          isInvalid={Boolean(errorKey)}
          className="w-28"
          inputClassName="text-right"
          value={text}
          onChangeText={onChangeText}
        />
      </View>
      {errorKey && <FieldError message={t(errorKey)} />}
    </View>
  );
}

function StepFooter({ rows, isEqual, balance, onContinue }) {
  const { t } = useTranslation('fleets');
  const isKeyboardVisible = useIsKeyboardVisible();
  const totalDecilitres = sumRowDecilitres(rows);
  const blockerKey = findBlockerKey(rows, balance.decilitres);
  const values = {
    context: isEqual ? 'equal' : undefined,
    name: rows.find(({ decilitres }) => !decilitres)?.recipient.name,
    excess: formatLitres(totalDecilitres - balance.decilitres),
    total: formatLitres(totalDecilitres),
  };

  // On a small phone, the full footer and the keyboard would leave no room for the field.
  if (isKeyboardVisible) {
    return (
      <Button
        label={t('litresStep.reviewTotal', values)}
        requiresConnection
        disabledReason={blockerKey && t(blockerKey, values)}
        onPress={onContinue}
      />
    );
  }
  return (
    <>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text color="textSecondary">{t('recipientCount', { count: rows.length })}</Text>
        <Text variant="section" color={totalDecilitres > balance.decilitres ? 'danger' : 'text'}>
          {t('litresStep.total', values)}
        </Text>
      </View>
      <Button
        label={t('litresStep.review')}
        requiresConnection
        disabledReason={blockerKey && t(blockerKey, values)}
        onPress={onContinue}
      />
    </>
  );
}

/** `onContinue` gets the order: `{kind, grade, rows}`. */
export function LitresStep({ draft, recipients, balances, onChange, onContinue }) {
  const { t } = useTranslation('fleets');
  const { kind, isEqual, equalText, litresTexts } = draft;
  const balance = balances.find(({ grade }) => grade === draft.grade) ?? {
    // A repeated batch keeps its grade, even if none is left: the wrong fuel damages an engine.
    grade: draft.grade,
    decilitres: 0,
  };
  const rows = buildRows(draft, recipients);
  const gradeOptions = [...new Set([...balances, balance])].map(({ grade, decilitres }) => ({
    value: grade,
    label: t('litresStep.balance', {
      grade: t(`grades.${grade}`),
      litres: formatLitres(decilitres),
    }),
  }));

  const submitOrder = () => onContinue({ kind, grade: balance.grade, rows });

  return (
    <Screen
      overline={t('step', { number: 2 })}
      title={t('litresStep.title')}
      isScrollable={false}
      footer={
        <StepFooter rows={rows} isEqual={isEqual} balance={balance} onContinue={submitOrder} />
      }
    >
      <CardList
        data={isEqual ? [] : rows}
        keyExtractor={({ recipient }) => recipient.id}
        removeClippedSubviews={false}
        header={
          <>
            <StalePassesBanner />
            <KindPicker
              kind={kind}
              recipients={recipients}
              onChange={(value) => onChange({ kind: value })}
            />
            <ChipGroup
              label={t('litresStep.from')}
              options={gradeOptions}
              value={balance.grade}
              onChange={(grade) => onChange({ grade })}
            />
            <SectionHeader
              title={t('litresStep.each')}
              actionLabel={t(isEqual ? 'litresStep.useIndividual' : 'litresStep.useEqual')}
              onAction={() => onChange({ isEqual: !isEqual })}
            />
            {isEqual && (
              <EqualAmount
                text={equalText}
                onChangeText={(text) => onChange({ equalText: text })}
              />
            )}
          </>
        }
        renderRow={(row) => (
          <IndividualAmount
            row={row}
            onChangeText={(text) =>
              onChange({ litresTexts: { ...litresTexts, [row.recipient.id]: text } })
            }
          />
        )}
      />
    </Screen>
  );
}
