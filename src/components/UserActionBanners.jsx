import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { NAMESPACES } from '../locales/i18n';
import { isActionUnconfirmed } from '../services/apiError';
import {
  lateAnswerDismissed,
  selectHasUnconfirmedAction,
  selectLateAnswers,
} from '../state/lateAnswersSlice';
import { selectPendingActions } from '../state/userActionsSlice';
import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';

const getTitle = (endpointName, t) =>
  t([`actionNames.${endpointName}`, 'userActions.defaultName'], { ns: NAMESPACES });

function getTone(error) {
  if (!error) {
    return 'accent';
  }
  return isActionUnconfirmed(error) ? 'warning' : 'danger';
}

/** A banner for each user action whose response was lost, until its answer is known. */
export function UnansweredActionBanners() {
  const { t } = useTranslation();

  return useSelector(selectPendingActions)
    .filter((action) => action.isUnanswered)
    .map(({ id, endpointName }) => (
      <Banner
        key={id}
        icon="hourglass-outline"
        title={getTitle(endpointName, t)}
        message={t('userActions.unanswered')}
      />
    ));
}

function LateAnswerBanners({ answers }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  return answers.map(({ id, endpointName, error }) => (
    <Banner
      key={id}
      tone={getTone(error)}
      title={getTitle(endpointName, t)}
      message={error ? getErrorText(error) : t('userActions.applied')}
      actionLabel={t('actions.close')}
      onAction={() => dispatch(lateAnswerDismissed(id))}
    />
  ));
}

/** A banner for each user action whose response was lost: first the wait, then the answer. */
export function UserActionBanners() {
  const lateAnswers = useSelector(selectLateAnswers);

  return (
    <>
      <UnansweredActionBanners />
      <LateAnswerBanners answers={lateAnswers} />
    </>
  );
}

/**
 * For a signed-out user. An action of the previous session gets only a general warning. An action
 * without a session, such as a freeze, shows its wait and its refusal.
 */
export function SignedOutActionBanners() {
  const { t } = useTranslation();
  const hasUnconfirmedAction = useSelector(selectHasUnconfirmedAction);
  const refusals = useSelector(selectLateAnswers).filter(({ userId, error }) => !userId && error);

  return (
    <>
      {hasUnconfirmedAction && (
        <Banner icon="hourglass-outline" message={t('userActions.signOutWarning')} />
      )}
      <UnansweredActionBanners />
      <LateAnswerBanners answers={refusals} />
    </>
  );
}
