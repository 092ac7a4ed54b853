import { render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { startTestStore } from '../../dev/testing/startTestStore';
import { actionStarted } from '../state/userActionsSlice';
import { ConfirmDialog } from './ConfirmDialog';

test('a dialog that opens while an action is unanswered offers Close instead of its cancelLabel', async () => {
  const { store } = await startTestStore();
  store.dispatch(actionStarted({ id: 'id', isUnanswered: true }));

  render(
    <Provider store={store}>
      <SafeAreaProvider>
        <ConfirmDialog isVisible requiresConnection title="Remove Tendai?" cancelLabel="Keep" />
      </SafeAreaProvider>
    </Provider>,
  );

  expect(await screen.findByRole('button', { name: 'Close' })).toBeVisible();
  expect(screen.queryByText('Keep')).toBeNull();
});
