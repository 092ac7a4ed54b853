import { Component } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, StandaloneScreen } from '../../components';
import { signOut } from '../../features/Auth/signOut';
import { selectIsSignedIn } from '../../state/sessionSlice';

/** Signing out erases the cached data, which is the remedy if that data causes the error. */
function RecoveryScreen({ isRepeated, onRestart }) {
  const { t } = useTranslation('profile');
  const dispatch = useDispatch();
  const isSignedIn = useSelector(selectIsSignedIn);

  function signOutAndRestart() {
    dispatch(signOut());
    onRestart();
  }

  return (
    <StandaloneScreen icon="construct" title={t('recovery.title')} message={t('recovery.message')}>
      <Button label={t('recovery.restart')} onPress={onRestart} />
      {isRepeated && isSignedIn && (
        <Button
          label={t('recovery.signOut')}
          variant="secondary"
          requiresConnection
          onPress={signOutAndRestart}
        />
      )}
    </StandaloneScreen>
  );
}

/** Passes a rendering error to `onError` and offers to mount `children` afresh. The store is kept. */
export class ErrorBoundary extends Component {
  state = { hasError: false, hasRestarted: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.props.onError(error);
  }

  restartApp = () => this.setState({ hasError: false, hasRestarted: true });

  render() {
    const { hasError, hasRestarted } = this.state;
    return hasError ? (
      <RecoveryScreen isRepeated={hasRestarted} onRestart={this.restartApp} />
    ) : (
      this.props.children
    );
  }
}
