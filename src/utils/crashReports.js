const REPLACEMENT = '[removed]';

const PERSONAL_DATA_PATTERNS = [
  // An offline token, whose alphabet includes spaces and punctuation.
  /[0-9A-Z $%*+./:-]{60,}/g,
  // A session token or an ID token.
  /eyJ[\w.-]+/g,
  /\S+@\S+/g,
  // A short code, an invite code or a claim token.
  /\+?\b(?:[0-9A-Z]{10,}|[0-9A-Z]{5}[ -][0-9A-Z]{5})\b/g,
  // A phone number or a one-time code.
  /\+?\d[\d ()-]{4,}\d/g,
];

function scrubText(text) {
  return PERSONAL_DATA_PATTERNS.reduce(
    (scrubbedText, pattern) => scrubbedText?.replace(pattern, REPLACEMENT),
    text,
  );
}

/** Returns a Sentry event without its free-form sections, and with its messages scrubbed. */
export function scrubCrashReport({ breadcrumbs, extra, request, user, ...event }) {
  const { name, ...device } = event.contexts?.device ?? {};
  return {
    ...event,
    message: scrubText(event.message),
    contexts: { ...event.contexts, device },
    exception: event.exception && {
      values: event.exception.values.map((error) => ({ ...error, value: scrubText(error.value) })),
    },
  };
}
