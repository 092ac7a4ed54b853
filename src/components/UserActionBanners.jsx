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

/** A banner for each user action whose response was lost: first the wait, then the answer. */
export function UserActionBanners() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const lateAnswers = useSelector(selectLateAnswers);

  return (
    <>
      <UnansweredActionBanners />
      {lateAnswers.map(({ id, endpointName, error }) => (
        <Banner
          key={id}
          tone={getTone(error)}
          title={getTitle(endpointName, t)}
          message={error ? getErrorText(error) : t('userActions.applied')}
          actionLabel={t('actions.close')}
          onAction={() => dispatch(lateAnswerDismissed(id))}
        />
      ))}
    </>
  );
}

/** For a signed-out user, whose session ended before the answer to a user action. */
export function InterruptedActionBanner() {
  const { t } = useTranslation();
  const hasUnconfirmedAction = useSelector(selectHasUnconfirmedAction);

  return (
    hasUnconfirmedAction && (
      <Banner icon="hourglass-outline" message={t('userActions.signOutWarning')} />
    )
  );
}
