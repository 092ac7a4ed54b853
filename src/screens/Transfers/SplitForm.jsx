import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Banner,
  Button,
  DiscardGuard,
  ErrorBanner,
  IconButton,
  LitresField,
  PassCard,
  Screen,
  SectionHeader,
  Text,
  TextLink,
} from '../../components';
import {
  getMaxPortionCount,
  MIN_PORTION_COUNT,
  splitEvenly,
  validateSplit,
} from '../../features/Transfers/portions';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { formatLitres, toDecilitres, toLitresInput, toLitresString } from '../../utils/litres';
import { StalePassesBanner } from '../Passes/StalePassesBanner';

const STATUS_TONES = { empty: 'neutral', exact: 'accent' };

function PortionField({ number, errorKey, onRemove, ...props }) {
  const { t } = useTranslation('transfers');

  return (
    <LitresField
      label={t('split.portionLabel', { number })}
      isLabelHidden
      placeholder="0"
      error={errorKey && t(errorKey)}
      inputClassName="text-right"
      leading={<Text color="textSecondary">{t('split.portion', { number })}</Text>}
      trailing={
        onRemove && (
          <IconButton
            icon="close-circle-outline"
            variant="plain"
            label={t('split.remove', { number })}
            style={{ marginHorizontal: -10 }}
            onPress={onRemove}
          />
        )
      }
      {...props}
    />
  );
}

function SumBanner({ status, remainder, totalDecilitres }) {
  const { t } = useTranslation('transfers');
  const values = {
    total: formatLitres(totalDecilitres),
    difference: formatLitres(Math.abs(remainder)),
  };

  return (
    <Banner
      tone={STATUS_TONES[status] ?? 'danger'}
      title={t(`split.sum.${status}.title`, values)}
      message={t(`split.sum.${status}.message`, values)}
    />
  );
}

/** `onConfirm` gets the portions as the API takes them. */
export function SplitForm({ pass, error, isSaving, onConfirm }) {
  const { t } = useTranslation('transfers');
  const [texts, setTexts] = useState(() => Array(MIN_PORTION_COUNT).fill(''));
  const totalDecilitres = toDecilitres(pass.remainingLitres);
  const maxPortionCount = getMaxPortionCount(totalDecilitres);
  const { portions, remainder, status } = validateSplit(texts, totalDecilitres);
  const isExact = status === 'exact';
  // Above the keyboard, a small phone fits the banner or the button, not both.
  const isKeyboardVisible = useIsKeyboardVisible();

  const changePortion = (index, newText) =>
    setTexts(texts.map((text, otherIndex) => (otherIndex === index ? newText : text)));
  const removePortion = (index) => setTexts(texts.filter((_, otherIndex) => otherIndex !== index));

  return (
    <Screen
      title={t('split.title')}
      footer={
        <>
          <ErrorBanner error={error} />
          {(!isKeyboardVisible || !isExact) && (
            <SumBanner status={status} remainder={remainder} totalDecilitres={totalDecilitres} />
          )}
          {(!isKeyboardVisible || isExact) && (
            <Button
              label={t('actions.confirm')}
              requiresConnection
              disabled={!isExact}
              onPress={() =>
                onConfirm(portions.map(({ decilitres }) => toLitresString(decilitres)))
              }
            />
          )}
        </>
      }
    >
      <StalePassesBanner />
      <PassCard pass={pass} />
      <SectionHeader
        title={t('split.portions')}
        actionLabel={t('split.evenly')}
        onAction={() => setTexts(splitEvenly(totalDecilitres, texts.length).map(toLitresInput))}
      />
      {texts.map((text, index) => (
        <PortionField
          key={index}
          number={index + 1}
          value={text}
          errorKey={portions[index].errorKey}
          onChangeText={(newText) => changePortion(index, newText)}
          onRemove={texts.length > MIN_PORTION_COUNT ? () => removePortion(index) : undefined}
        />
      ))}
      {texts.length < maxPortionCount ? (
        <TextLink
          icon="add-circle-outline"
          label={t('split.add')}
          className="self-start"
          onPress={() => setTexts([...texts, ''])}
        />
      ) : (
        <Text variant="secondary" color="textSecondary">
          {t('split.maxPortions', { portionCount: maxPortionCount })}
        </Text>
      )}
      <DiscardGuard hasInput={texts.some(Boolean)} isSaving={isSaving} />
    </Screen>
  );
}
