import { useTranslation } from 'react-i18next';

import { IconCircle, ListCard, ListRow, Text } from '../../components';
import { calculateExpiryDay } from '../../features/Purchases/order';
import { isWallet } from '../../features/Purchases/paymentMethods';
import { useServerTime } from '../../hooks/useServerTime';
import { formatDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { MethodMark } from './MethodMark';

// Shorter than a ListRow's default, so that the whole order fits above the footer.
// On a phone, `paddingVertical` would lose to the longhand properties of the row's class.
const ROW_STYLE = { paddingTop: 8, paddingBottom: 8 };
const MARK_SIZE = 40;

function ChoiceRow({ actionLabel, ...props }) {
  const { t } = useTranslation('purchases');

  return (
    <ListRow
      style={ROW_STYLE}
      trailing={
        <Text variant="bodyBold" color="accent">
          {actionLabel ?? t('buy.change')}
        </Text>
      }
      {...props}
    />
  );
}

function describeRecipient({ recipientId, recipient }, now, t) {
  if (recipient) {
    return {
      title: t('delivery.forName', { name: recipient.name }),
      subtitle: t(`delivery.methods.${recipient.deliveryMethod}`),
    };
  }
  return recipientId
    ? { title: t('buy.blockers.recipient') }
    : {
        title: t('delivery.forMe'),
        subtitle: t('delivery.newPass', { date: formatDate(calculateExpiryDay(now)) }),
      };
}

function RecipientRow({ order, onPress }) {
  const { t } = useTranslation('purchases');
  const { title, subtitle } = describeRecipient(order, useServerTime(), t);
  const icon = order.recipientId ? 'paper-plane-outline' : 'person-outline';

  return (
    <ChoiceRow
      title={title}
      subtitle={subtitle}
      leading={<IconCircle name={icon} size={MARK_SIZE} />}
      aria-label={t('delivery.change', { choice: title })}
      onPress={onPress}
    />
  );
}

function describePayment({ option, walletPhone, saveMethod }, t) {
  if (option.isPaused) {
    return t('buy.methodPaused');
  }
  const phone = walletPhone && formatPhone(walletPhone);
  return [phone, saveMethod && t('buy.willBeSaved')].filter(Boolean).join(' · ');
}

function MethodRow({ order, onPress }) {
  const { t } = useTranslation('purchases');
  const { option, walletPhone } = order;
  const subtitle = describePayment(order, t);

  return (
    <ChoiceRow
      title={option.name}
      subtitle={subtitle}
      leading={<MethodMark method={option.method} size={MARK_SIZE} isMuted={option.isPaused} />}
      actionLabel={isWallet(option.method) && !walletPhone ? t('wallet.add') : undefined}
      aria-label={t('buy.changeMethod', { method: `${option.name} ${subtitle}`.trim() })}
      onPress={onPress}
    />
  );
}

function CreditRow({ order, balanceCents, onChange }) {
  const { t } = useTranslation('purchases');
  const values = { amount: formatMoney(balanceCents), used: formatMoney(order.creditCents) };

  return (
    <ListRow
      title={t(order.isBulk ? 'details.credit' : 'buy.useCredit')}
      subtitle={t(order.creditCents > 0 ? 'buy.creditUsed' : 'buy.creditAvailable', values)}
      leading={<IconCircle name="wallet-outline" size={MARK_SIZE} />}
      style={ROW_STYLE}
      {...(!order.isBulk && {
        control: 'switch',
        isChecked: order.useCredit,
        onPress: () => onChange({ useCredit: !order.useCredit }),
      })}
    />
  );
}

/** Who the order is for, and how it is paid. */
export function OrderChoices({ order, balanceCents, onChange, onChangeRecipient, onChangeMethod }) {
  const needsMethod = order.option && !order.isCoveredByCredit && !order.isBulk;

  return (
    <ListCard>
      <RecipientRow order={order} onPress={onChangeRecipient} />
      {(balanceCents > 0 || order.isBulk) && (
        <CreditRow order={order} balanceCents={balanceCents} onChange={onChange} />
      )}
      {needsMethod && <MethodRow order={order} onPress={onChangeMethod} />}
    </ListCard>
  );
}
