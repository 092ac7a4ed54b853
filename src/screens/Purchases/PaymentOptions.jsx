import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Banner, Icon, ListCard, ListRow, SectionHeader, Text } from '../../components';
import { isWallet, mayMissPrompt, METHOD_ICONS } from '../../features/Purchases/paymentMethods';
import { formatMoney, toCents } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { WalletSheet } from './WalletSheet';

function WalletNumberButton({ phone, onPress }) {
  const { t } = useTranslation('purchases');

  return (
    <Pressable
      role="button"
      aria-label={phone ? t('wallet.changeLabel', { phone: formatPhone(phone) }) : t('wallet.add')}
      onPress={onPress}
      className="mb-3 min-h-12 flex-row flex-wrap items-center justify-between gap-x-3 rounded-field bg-background px-3.5 active:opacity-60"
    >
      {phone && <Text>{formatPhone(phone)}</Text>}
      <Text variant="bodyBold" color="accent">
        {t(phone ? 'wallet.change' : 'wallet.add')}
      </Text>
    </Pressable>
  );
}

function MethodList({ order, onSelect, onEditPhone }) {
  const { t } = useTranslation('purchases');

  return (
    <ListCard role="radiogroup" aria-label={t('buy.payWith')}>
      {order.options.map((option) => (
        <View key={option.key}>
          <ListRow
            title={option.name}
            subtitle={option.isPaused && t('buy.methodPaused')}
            leading={
              <Icon
                name={METHOD_ICONS[option.method]}
                color={option.isPaused ? 'textSecondary' : 'text'}
              />
            }
            control="radio"
            isChecked={option === order.option}
            disabled={option.isPaused}
            onPress={() => onSelect(option.key)}
          />
          {option === order.option && isWallet(option.method) && (
            <WalletNumberButton phone={order.walletPhone} onPress={onEditPhone} />
          )}
        </View>
      ))}
    </ListCard>
  );
}

function SwitchCard({ icon, ...props }) {
  return (
    <ListCard>
      <ListRow control="switch" leading={<Icon name={icon} />} {...props} />
    </ListCard>
  );
}

export function PaymentOptions({ order, draft, creditBalance, onChange }) {
  const { t } = useTranslation('purchases');
  const [isEditingPhone, setIsEditingPhone] = useState(false);
  const balanceCents = toCents(creditBalance);
  const { option } = order;

  function changePhone({ method, walletPhone }) {
    onChange({ walletPhones: { ...draft.walletPhones, [method]: walletPhone } });
    setIsEditingPhone(false);
  }

  return (
    <>
      <SectionHeader title={t('buy.payWith')} />
      {balanceCents > 0 && (
        <SwitchCard
          icon="wallet-outline"
          title={t('buy.useCredit')}
          subtitle={t('buy.creditAvailable', { amount: formatMoney(balanceCents) })}
          isChecked={draft.useCredit}
          onPress={() => onChange({ useCredit: !draft.useCredit })}
        />
      )}
      {!order.isCoveredByCredit && (
        <>
          {!option && <Banner message={t('buy.noMethods')} />}
          {order.options.length > 0 && (
            <MethodList
              order={order}
              onSelect={(optionKey) => onChange({ optionKey })}
              onEditPhone={() => setIsEditingPhone(true)}
            />
          )}
          {mayMissPrompt(option?.method, order.walletPhone) && (
            <Banner message={t('wallet.notEconet')} />
          )}
          {order.canSaveMethod && (
            <SwitchCard
              icon="bookmark-outline"
              title={t(isWallet(option.method) ? 'buy.saveWallet' : 'buy.saveCard')}
              isChecked={order.saveMethod}
              onPress={() => onChange({ saveMethod: !order.saveMethod })}
            />
          )}
        </>
      )}
      {isEditingPhone && option && (
        <WalletSheet
          title={t('wallet.numberLabel', { method: option.name })}
          methods={[option.method]}
          initialPhone={order.walletPhone}
          suggestedPhones={option.savedPhones}
          submitLabel={t('wallet.use')}
          onSubmit={changePhone}
          onClose={() => setIsEditingPhone(false)}
        />
      )}
    </>
  );
}
