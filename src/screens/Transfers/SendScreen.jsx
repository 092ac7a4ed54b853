import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUsablePasses } from '../../features/Passes/useUsablePasses';
import { useSendFuel } from '../../features/Transfers/useSendFuel';
import { useHasUnansweredAction } from '../../hooks/useHasUnansweredAction';
import { EMPTY_PHONE_INPUT } from '../../utils/phone';
import { ActivePassGuard } from './ActivePassGuard';
import { AmountStep } from './AmountStep';
import { DeliveryStep } from './DeliveryStep';
import { PassStep } from './PassStep';
import { RecipientStep } from './RecipientStep';
import { ReviewStep } from './ReviewStep';
import { SavedPersonResult, SendResult } from './SendResult';

export function SendScreen({ navigation, route }) {
  const { t } = useTranslation('transfers');
  const passesQuery = useUsablePasses();
  const { sendFuel, transfer, batch, error, isLoading, reset } = useSendFuel();
  const isUnanswered = useHasUnansweredAction() && isLoading;
  const [litresText, setLitresText] = useState('');
  const [phoneInput, setPhoneInput] = useState(EMPTY_PHONE_INPUT);
  // One value for each step, in order. `portion` is `{pass, litres}`.
  const [chosenPassId, setChosenPassId] = useState(null);
  const [portion, setPortion] = useState(null);
  const [person, setPerson] = useState(null);
  const [recipient, setRecipient] = useState(null);
  const onlyPassId = passesQuery.data?.length === 1 ? passesQuery.data[0].id : undefined;
  const passId = chosenPassId ?? route.params?.passId ?? onlyPassId;

  function undoStep() {
    reset();
    if (recipient) {
      setRecipient(null);
    } else if (person) {
      setPerson(null);
    } else if (portion) {
      setPortion(null);
    } else {
      setChosenPassId(null);
    }
  }

  const canUndoStep = Boolean(chosenPassId || portion) && !transfer && !batch && !isUnanswered;
  usePreventRemove(canUndoStep, ({ data: { action } }) => {
    // A button that opens a tab is not a step back.
    if (action.type === 'POP_TO') {
      navigation.dispatch(action);
    } else if (!isLoading) {
      undoStep();
    }
  });

  function changeDelivery() {
    setPerson(recipient);
    undoStep();
  }

  function confirmDelivery(confirmedRecipient) {
    setPerson(confirmedRecipient);
    setRecipient(confirmedRecipient);
  }

  if (transfer) {
    return <SendResult sentTransfer={transfer} />;
  }
  if (batch) {
    return <SavedPersonResult batch={batch} pass={portion.pass} recipient={recipient} />;
  }
  if (recipient) {
    return (
      <ReviewStep
        {...portion}
        recipient={recipient}
        error={error}
        onChangeDelivery={isLoading ? undefined : changeDelivery}
        onConfirm={() => sendFuel({ ...portion, recipient })}
      />
    );
  }
  if (person) {
    return <DeliveryStep person={person} onContinue={confirmDelivery} />;
  }
  if (portion) {
    return (
      <RecipientStep
        {...portion}
        phoneInput={phoneInput}
        onChangePhoneInput={setPhoneInput}
        onSelectNewPerson={setPerson}
        onSelect={setRecipient}
      />
    );
  }
  if (passId) {
    return (
      <ActivePassGuard title={t('send.title')} passId={passId}>
        {(pass) => (
          <AmountStep
            pass={pass}
            text={litresText}
            onChangeText={setLitresText}
            onContinue={(litres) => setPortion({ pass, litres })}
          />
        )}
      </ActivePassGuard>
    );
  }
  return <PassStep query={passesQuery} onSelect={(pass) => setChosenPassId(pass.id)} />;
}
