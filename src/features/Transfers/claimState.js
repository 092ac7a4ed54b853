const OFFER_STATES = {
  sender: 'own',
  other: 'wrongNumber',
  recipient: 'offer',
  anonymous: 'offer',
};

/** What the claim screen shows for `transfer`: 'offer', or a key of the `claim.states` texts. */
export function getClaimState({ status, viewerRole }) {
  if (status === 'pending' || viewerRole === 'sender') {
    return OFFER_STATES[viewerRole];
  }
  return status === 'claimed' && viewerRole === 'recipient' ? 'claimedByYou' : status;
}
