/** A POST that is harmless to lose or to repeat. */
export const buildPost = (url, body) => ({ url, method: 'POST', body });

/** A POST that changes something, which userActions.js repeats until its answer is known. */
export const buildAction = (url, body) => ({ ...buildPost(url, body), isAction: true });
