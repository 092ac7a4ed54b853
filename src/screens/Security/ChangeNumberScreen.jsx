import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, QueryState, Screen, SuccessHeader } from '../../components';
import { useGetMeQuery } from '../../services/Auth/authApi';
import { useChangeNumberMutation } from '../../services/Profile/securityApi';
import { formatPhone } from '../../utils/phone';
import { preventLineBreaks } from '../../utils/text';
import { ConsequenceList } from './ConsequenceList';
import { CodeStep, NewNumberStep, OwnerProofStep } from './NumberChangeSteps';

const RESULT_ICONS = { signIn: 'chatbubble-outline', wallets: 'card-outline' };

function NumberChangeResult({ phone, onDone }) {
  const { t } = useTranslation('security');

  return (
    <Screen footer={<Button label={t('actions.done')} onPress={onDone} />}>
      <SuccessHeader
        title={t('number.doneTitle')}
        message={preventLineBreaks(formatPhone(phone))}
      />
      <ConsequenceList keyPrefix="security:number.results" icons={RESULT_ICONS} />
    </Screen>
  );
}

/** The new number, its code, then the old number's code or a passkey. One request has them all. */
function NumberChangeFlow({ oldPhone, onDone }) {
  const { t } = useTranslation('security');
  const [changeNumber, { isSuccess, error, reset }] = useChangeNumberMutation();
  const [newSentCode, setNewSentCode] = useState(null);
  const [newNumberCode, setNewNumberCode] = useState(null);
  const [oldSentCode, setOldSentCode] = useState(null);

  async function submitChange(proof) {
    const result = await changeNumber({ phone: newSentCode.phone, newNumberCode, ...proof });
    if (result.error?.fields?.newNumberCode) {
      setNewNumberCode(null);
    }
    return result;
  }

  function submitNewNumberCode(code) {
    reset();
    setNewNumberCode(code);
  }

  const storeSentCode = (setSentCode) => (sentCode) => {
    if (error) reset();
    setSentCode(sentCode);
  };

  function startAgain() {
    reset();
    setNewSentCode(null);
    setNewNumberCode(null);
    setOldSentCode(null);
  }

  if (!newSentCode) {
    return <NewNumberStep oldPhone={oldPhone} onSent={setNewSentCode} />;
  }
  // The account can be on the new number with no response: it was lost, or support made the change.
  if (isSuccess || oldPhone === newSentCode.phone) {
    return <NumberChangeResult phone={newSentCode.phone} onDone={onDone} />;
  }
  if (!newNumberCode) {
    return (
      <CodeStep
        key="new"
        stepNumber={2}
        heading={t('number.newCode')}
        sentCode={newSentCode}
        error={error}
        onResent={storeSentCode(setNewSentCode)}
        onSubmit={submitNewNumberCode}
        onEdit={reset}
        onBack={startAgain}
      />
    );
  }
  // Another phone, or support, can move the account to a third number after the code was sent.
  if (oldSentCode?.phone !== oldPhone) {
    return (
      <OwnerProofStep
        oldPhone={oldPhone}
        error={error}
        onSent={storeSentCode(setOldSentCode)}
        onPasskey={(credential) => submitChange({ credential })}
        onBack={startAgain}
      />
    );
  }
  return (
    <CodeStep
      key="old"
      stepNumber={3}
      heading={t('number.oldCode')}
      sentCode={oldSentCode}
      error={error}
      onResent={storeSentCode(setOldSentCode)}
      onSubmit={(oldNumberCode) => submitChange({ oldNumberCode })}
      onEdit={reset}
      onBack={() => setOldSentCode(null)}
    />
  );
}

export function ChangeNumberScreen({ navigation }) {
  const { t } = useTranslation('security');
  const userQuery = useGetMeQuery();

  return userQuery.data ? (
    <NumberChangeFlow oldPhone={userQuery.data.phone} onDone={() => navigation.goBack()} />
  ) : (
    <Screen title={t('number.title')}>
      <QueryState query={userQuery}>{() => null}</QueryState>
    </Screen>
  );
}
