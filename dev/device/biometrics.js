/** `kind` is what the phone has enrolled, and `result` is the outcome of every prompt. */
export function createFakeBiometrics() {
  const biometrics = {
    kind: 'fingerprint',
    result: 'success',
    getKind: async () => biometrics.kind,
    authenticate: async () => biometrics.result,
  };
  return biometrics;
}
