import { i18n } from '../../locales/i18n';

const TAG_LENGTH = 4;

/** 'Pixel 8 · 3F9A'. The tag is part of the session's id, and tells two phones of one model apart. */
export function formatSessionName({ id, deviceName }) {
  const tag = id.slice(0, TAG_LENGTH).toUpperCase();
  return `${deviceName || i18n.t('security:devices.unnamed')}\u00a0·\u00a0${tag}`;
}

/** 'Code by SMS', or '' for a session that started before the method was recorded. */
export function formatSignInMethod({ signInMethod }) {
  return signInMethod && i18n.t(`profile:providers.${signInMethod}`);
}
