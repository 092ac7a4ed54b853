import { useTranslation } from 'react-i18next';

import { PassCard, Screen } from '../../components';
import { getMaxPortionCount, MIN_PORTION_COUNT } from '../../features/Transfers/portions';
import { useSplitPassMutation } from '../../services/Transfers/transfersApi';
import { toDecilitres } from '../../utils/litres';
import { ActivePassGuard, UnavailableState } from './ActivePassGuard';
import { ResultScreen } from './ResultScreen';
import { SplitForm } from './SplitForm';

export function SplitScreen({ navigation, route }) {
  const { passId } = route.params;
  const { t } = useTranslation('transfers');
  const [splitPass, { data, error, isLoading, originalArgs }] = useSplitPassMutation();

  if (data) {
    const openPass = (pass) => navigation.navigate('PassDetail', { passId: pass.id });
    const [firstCard, ...otherCards] = data.passes.map((pass) => (
      <PassCard key={pass.id} pass={pass} onPress={openPass} />
    ));
    return (
      <ResultScreen
        title={t('split.doneTitle')}
        message={t('split.doneMessage', { passCount: data.passes.length })}
        card={firstCard}
      >
        {otherCards}
      </ResultScreen>
    );
  }
  return (
    <ActivePassGuard
      title={t('split.title')}
      passId={passId}
      submittedPass={isLoading && originalArgs.pass}
    >
      {(pass) =>
        getMaxPortionCount(toDecilitres(pass.remainingLitres)) >= MIN_PORTION_COUNT ? (
          <SplitForm
            pass={pass}
            error={error}
            isSaving={isLoading}
            onConfirm={(portions) => splitPass({ pass, portions })}
          />
        ) : (
          <Screen title={t('split.title')}>
            <UnavailableState
              icon="git-branch-outline"
              title={t('split.tooSmallTitle')}
              message={t('split.tooSmallMessage')}
            />
          </Screen>
        )
      }
    </ActivePassGuard>
  );
}
