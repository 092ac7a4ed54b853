const issueUnsignedCredential = ({ subject, nonce }) => ({ idToken: `${subject}.${nonce}` });

/** `subject` is the account that the user picks at every provider; null is a cancellation. */
export function createFakeSocialSignIn(issueCredential = issueUnsignedCredential) {
  const socialSignIn = {
    providers: ['google', 'apple', 'facebook'],
    subject: 'demo-subject',
    listProviders: () => socialSignIn.providers,
    getCredential: async (provider, nonce) =>
      socialSignIn.subject && issueCredential({ provider, nonce, subject: socialSignIn.subject }),
  };
  return socialSignIn;
}
