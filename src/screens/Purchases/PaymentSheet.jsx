import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, Button, ListRow, TextLink } from '../../components';
import {
  canSavePayment,
  isWallet,
  parseWalletPhone,
} from '../../features/Purchases/paymentMethods';
import { formatPhone } from '../../utils/phone';
import { MethodMark } from './MethodMark';
import { WalletPhoneField } from './WalletPhoneField';

const ROW_STYLE = { paddingTop: 6, paddingBottom: 6 };

/** Each change of option or number starts a new choice, which is not saved unless asked. */
function createChoice(option, walletPhone = option.walletPhone, saveMethod = false) {
  return { key: option.key, text: walletPhone ? formatPhone(walletPhone) : '', saveMethod };
}

function OptionRow({ option, isSelected, onPress }) {
  const { t } = useTranslation('purchases');

  return (
    <ListRow
      title={option.name}
      subtitle={option.isPaused ? t('buy.methodPaused') : t(`methodHints.${option.method}`)}
      leading={<MethodMark method={option.method} isMuted={option.isPaused} />}
      control="radio"
      isChecked={isSelected}
      disabled={option.isPaused}
      style={ROW_STYLE}
      onPress={onPress}
    />
  );
}

/** Chooses how to pay. Mount it only while it is open. */
export function PaymentSheet({ order, onSubmit, onAddCredit, onClose }) {
  const { t } = useTranslation('purchases');
  const [choice, setChoice] = useState(() =>
    createChoice(order.option, order.walletPhone, order.saveMethod),
  );
  const option = order.options.find(({ key }) => key === choice.key) ?? order.option;
  const needsPhone = isWallet(option.method);
  const { phone, errorKey } = needsPhone ? parseWalletPhone(choice.text) : {};

  function submitChoice() {
    if (errorKey) {
      setChoice({ ...choice, errorKey });
      return;
    }
    const { method, savedCardId } = option;
    onSubmit({ method, savedCardId, walletPhone: phone, saveMethod: choice.saveMethod });
  }

  return (
    <BottomSheet
      title={t('buy.payWith')}
      isVisible
      onClose={onClose}
      footer={
        <Button label={t('buy.useMethod')} disabled={option.isPaused} onPress={submitChoice} />
      }
    >
      <View role="radiogroup" aria-label={t('buy.payWith')}>
        {order.options.map((item) => (
          <OptionRow
            key={item.key}
            option={item}
            isSelected={item === option}
            onPress={() => item !== option && setChoice(createChoice(item))}
          />
        ))}
      </View>
      {needsPhone && (
        <WalletPhoneField
          label={t('wallet.numberLabel', { method: option.name })}
          method={option.method}
          text={choice.text}
          errorKey={choice.errorKey}
          savedPhones={option.savedPhones}
          onChangeText={(text) => setChoice({ ...createChoice(option), text })}
          onSubmit={submitChoice}
        />
      )}
      {canSavePayment(option, phone) && (
        <ListRow
          title={t(needsPhone ? 'buy.saveWallet' : 'buy.saveCard')}
          control="switch"
          isChecked={choice.saveMethod}
          style={ROW_STYLE}
          onPress={() => setChoice({ ...choice, saveMethod: !choice.saveMethod })}
        />
      )}
      {onAddCredit && (
        <TextLink label={t('deposit.link')} icon="business-outline" onPress={onAddCredit} />
      )}
    </BottomSheet>
  );
}
