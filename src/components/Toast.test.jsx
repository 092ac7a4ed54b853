import { act, render, screen } from '@testing-library/react-native';

import { showToast } from '../utils/toast';
import { ToastHost } from './Toast';

function listPointerEvents(element) {
  const { pointerEvents, style } = element.props;
  const parentValues = element.parent ? listPointerEvents(element.parent) : [];
  return [pointerEvents ?? style?.pointerEvents, ...parentValues].filter(Boolean);
}

test('a toast lets taps through to the screen below it', async () => {
  render(<ToastHost />);

  await act(async () => showToast({ title: 'Saved' }));

  const values = new Set(listPointerEvents(screen.getByText('Saved')));
  expect([...values]).toEqual(['none', 'box-none']);
});
