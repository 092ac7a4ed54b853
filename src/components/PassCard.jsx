import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { closedPassColors, gradeColors } from '../constants/theme';
import { isPassClosed } from '../features/Passes/passStatus';
import { formatDate } from '../utils/dates';
import { formatVolume, toDecilitres } from '../utils/litres';
import { Badge } from './Badge';
import { FuelGauge } from './FuelGauge';
import { GradeSurface } from './GradeSurface';
import { Icon } from './Icon';
import { Quantity } from './Quantity';
import { Text } from './Text';

/** The height of a Skeleton that stands for a PassCard. */
export const PASS_CARD_HEIGHT = 128;

function describeDate(pass, t) {
  if (pass.status === 'expired') {
    return t('passCard.expired', { date: formatDate(pass.expiresAt) });
  }
  return isPassClosed(pass)
    ? t('passCard.created', { date: formatDate(pass.createdAt) })
    : t('passCard.expires', { date: formatDate(pass.expiresAt) });
}

function describePass(pass, statusLabel, t) {
  return {
    grade: t(`grades.${pass.grade}`),
    remaining: formatVolume(pass.remainingLitres),
    original: formatVolume(pass.originalLitres),
    status: statusLabel ?? t(`passCard.status.${pass.status}`),
    date: describeDate(pass, t),
  };
}

function CardFace({ pass, texts, isSelected }) {
  const { t } = useTranslation();
  const isClosed = isPassClosed(pass);
  const { accent } = isClosed ? closedPassColors : gradeColors[pass.grade];
  const remainingDecilitres = toDecilitres(pass.remainingLitres);

  return (
    <GradeSurface
      grade={pass.grade}
      isClosed={isClosed}
      className="gap-1 rounded-card border border-onCharcoalTint px-[15px] py-[13px]"
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Icon name="water" size={18} style={{ color: accent }} />
        <View className="shrink grow basis-[40%] flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="section" style={{ color: accent }}>
            {texts.grade}
          </Text>
          {Boolean(pass.label) && (
            <Text variant="secondaryBold" color="onCharcoal" className="shrink">
              {pass.label}
            </Text>
          )}
        </View>
        {isSelected === undefined ? (
          <Badge tone="onCard" label={texts.status} />
        ) : (
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={isSelected ? 'primary' : 'onCharcoal'}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Quantity decilitres={remainingDecilitres} color="onCharcoal" />
        <Text variant="secondary" color="onCharcoal" className="grow">
          {t('passCard.ofOriginal', { litres: texts.original })}
        </Text>
        <Text variant="secondary" color="onCharcoal">
          {texts.date}
        </Text>
      </View>
      <FuelGauge
        fraction={remainingDecilitres / toDecilitres(pass.originalLitres)}
        color={accent}
      />
    </GradeSurface>
  );
}

/**
 * A pass as the API returns it. With a boolean `isSelected` it is a checkbox (or `role="radio"`).
 * `statusLabel` replaces the text of the status badge.
 */
export function PassCard({ pass, statusLabel, isSelected, role, disabled = false, onPress }) {
  const { t } = useTranslation();
  const texts = describePass(pass, statusLabel, t);
  const label = [t('passCard.label', texts), pass.label].filter(Boolean).join(', ');
  const face = <CardFace pass={pass} texts={texts} isSelected={isSelected} />;

  if (!onPress) {
    return (
      <View accessible role="group" aria-label={label}>
        {face}
      </View>
    );
  }
  return (
    <Pressable
      role={role ?? (isSelected === undefined ? 'button' : 'checkbox')}
      aria-label={label}
      aria-checked={isSelected}
      disabled={disabled}
      onPress={() => onPress(pass)}
      className="active:opacity-80"
    >
      <View className={disabled ? 'opacity-40' : 'opacity-100'}>{face}</View>
    </Pressable>
  );
}
