import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useShareTransfer } from '../../features/Transfers/useShareTransfer';
import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useSendFuelMutation } from '../../services/Transfers/transfersApi';
import { EMPTY_PHONE_INPUT } from '../../utils/phone';
import { ActivePassGuard } from './ActivePassGuard';
import { AmountStep } from './AmountStep';
import { PassStep } from './PassStep';
import { RecipientStep } from './RecipientStep';
import { ReviewStep } from './ReviewStep';
import { SendResult } from './SendResult';

/** Each step adds one value, and going back removes the newest. */
export function SendScreen({ navigation, route }) {
  const { t } = useTranslation('transfers');
  const passesQuery = useUsablePasses();
  const shareTransfer = useShareTransfer();
  const [sendFuel, { data: transfer, error, isLoading, reset }] = useSendFuelMutation();
  const [stepValues, setStepValues] = useState([]);
  const [litresText, setLitresText] = useState('');
  const [phoneInput, setPhoneInput] = useState(EMPTY_PHONE_INPUT);

  const onlyPassId = passesQuery.data?.length === 1 ? passesQuery.data[0].id : undefined;
  // `portion` holds a copy of the pass: a send whose response was lost must still be repeatable.
  const {
    passId = route.params?.passId ?? onlyPassId,
    portion,
    recipient,
  } = Object.assign({}, ...stepValues);
  const completeStep = (value) => setStepValues([...stepValues, value]);

  usePreventRemove(stepValues.length > 0 && !transfer, ({ data: { action } }) => {
    // A button that opens a tab is not a step back.
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else if (!isLoading) {
      reset();
      setStepValues(stepValues.slice(0, -1));
    }
  });

  async function confirmSend() {
    const { pass, litres } = portion;
    const { data } = await sendFuel({ passId: pass.id, litres, toPhone: recipient.phone });
    if (data?.channel === 'link') {
      await shareTransfer(data);
    }
  }

  if (transfer) {
    return <SendResult sentTransfer={transfer} contactName={recipient.name} />;
  }
  if (recipient) {
    return <ReviewStep {...portion} recipient={recipient} error={error} onConfirm={confirmSend} />;
  }
  if (portion) {
    return (
      <RecipientStep
        {...portion}
        phoneInput={phoneInput}
        onChangePhoneInput={setPhoneInput}
        onSelect={(selected) => completeStep({ recipient: selected })}
      />
    );
  }
  if (passId) {
    return (
      <ActivePassGuard title={t('send.title')} passId={passId} isBlockedByDebt>
        {(pass) => (
          <AmountStep
            pass={pass}
            text={litresText}
            onChangeText={setLitresText}
            onContinue={(litres) => completeStep({ portion: { pass, litres } })}
          />
        )}
      </ActivePassGuard>
    );
  }
  return <PassStep query={passesQuery} onSelect={(pass) => completeStep({ passId: pass.id })} />;
}
