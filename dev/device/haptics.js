/** Records 'success', 'error' and 'selection' in `notifications`. */
export function createFakeHaptics() {
  const notifications = [];
  return {
    notifications,
    notifySuccess: async () => void notifications.push('success'),
    notifyError: async () => void notifications.push('error'),
    notifySelection: async () => void notifications.push('selection'),
  };
}
