import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Banner, Icon, ListCard, ListRow, SectionHeader, TextLink } from '../../components';
import { isWallet, mayMissPrompt, METHOD_ICONS } from '../../features/Purchases/paymentMethods';
import { formatMoney, toCents } from '../../utils/money';
import { formatPhone } from '../../utils/phone';
import { WalletSheet } from './WalletSheet';

// Shorter than a ListRow's default, so that the four methods fit above the footer.
// On a phone, `paddingVertical` would lose to the longhand properties of the row's class.
const ROW_STYLE = { minHeight: 48, paddingTop: 6, paddingBottom: 6 };

function MethodRow({ option, isSelected, walletPhone, onSelect, onEditPhone }) {
  const { t } = useTranslation('purchases');
  const hasPhoneLink = isSelected && isWallet(option.method);
  const phone = hasPhoneLink && walletPhone && formatPhone(walletPhone);
  const isLinkInline = useWindowDimensions().fontScale <= 1;

  return (
    <View className="justify-center">
      <ListRow
        title={option.name}
        subtitle={option.isPaused ? t('buy.methodPaused') : phone}
        leading={
          <Icon
            name={METHOD_ICONS[option.method]}
            color={option.isPaused ? 'textSecondary' : 'text'}
          />
        }
        trailing={hasPhoneLink && isLinkInline && <View className="w-20" />}
        control="radio"
        isChecked={isSelected}
        disabled={option.isPaused}
        style={ROW_STYLE}
        onPress={onSelect}
      />
      {/* A screen reader cannot reach a button inside a radio, so the link is the row's sibling. */}
      {hasPhoneLink && (
        <TextLink
          label={t(phone ? 'wallet.change' : 'wallet.add')}
          aria-label={phone ? t('wallet.changeLabel', { phone }) : t('wallet.addLabel')}
          onPress={onEditPhone}
          className={isLinkInline ? 'absolute right-9 min-w-20 justify-end' : 'self-start pl-9'}
        />
      )}
    </View>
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
            <ListCard role="radiogroup" aria-label={t('buy.payWith')}>
              {order.options.map((item) => (
                <MethodRow
                  key={item.key}
                  option={item}
                  isSelected={item === option}
                  walletPhone={order.walletPhone}
                  onSelect={() => onChange({ optionKey: item.key })}
                  onEditPhone={() => setIsEditingPhone(true)}
                />
              ))}
            </ListCard>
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
