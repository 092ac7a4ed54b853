import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { NAMESPACES } from '../locales/i18n';
import {
  lateAnswerDismissed,
  selectLateAnswers,
  selectPendingActions,
} from '../state/userActionsSlice';
import { getErrorText } from '../utils/errorText';
import { Banner } from './Banner';

/** A banner for each user action whose response was lost: first the wait, then the answer. */
export function UserActionBanners() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const unansweredActions = useSelector(selectPendingActions).filter(
    (action) => action.isUnanswered,
  );
  const lateAnswers = useSelector(selectLateAnswers);
  const getTitle = (endpointName) =>
    t([`actionNames.${endpointName}`, 'userActions.defaultName'], { ns: NAMESPACES });

  return (
    <>
      {unansweredActions.map(({ id, endpointName }) => (
        <Banner
          key={id}
          icon="hourglass-outline"
          title={getTitle(endpointName)}
          message={t('userActions.unanswered')}
        />
      ))}
      {lateAnswers.map(({ id, endpointName, error }) => (
        <Banner
          key={id}
          tone={error ? 'danger' : 'accent'}
          title={getTitle(endpointName)}
          message={error ? getErrorText(error) : t('userActions.applied')}
          actionLabel={t('actions.close')}
          onAction={() => dispatch(lateAnswerDismissed(id))}
        />
      ))}
    </>
  );
}
