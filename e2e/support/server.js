import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { expect } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../scripts/environment';
import { API_URL, environment } from './environment';

/** The demo account with half a year of fills. */
export const DEMO_MOTORIST_PHONE = '+263771000001';

/** The demo account that manages two stations. */
export const DEMO_MANAGER_PHONE = '+263771000004';

/** Calls the real API and returns the JSON body. Throws unless the status is 2xx. */
export async function callApi(method, path, { token, body, baseUrl = API_URL } = {}) {
  const response = await fetch(`${baseUrl}${path}`, {
    method,
    headers: {
      'Content-Type': 'application/json',
      'Idempotency-Key': crypto.randomUUID(),
      ...(token && { Authorization: `Bearer ${token}` }),
    },
    body: body && JSON.stringify(body),
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
  return text ? JSON.parse(text) : null;
}

/**
 * Creates a user with a session.
 * @param {{phone?: string, displayName?: string, credit?: string, attendant?: boolean,
 *   passes?: {grade: string, litres: number}[]}} attributes
 * @returns {Promise<{token: string, user: object, passIds: string[]}>}
 */
export function createAccount(attributes = {}) {
  return callApi('POST', '/dev/users', { body: attributes });
}

/** Returns a random Econet number in E.164 form, outside the range of the demo numbers. */
export function createPhoneNumber() {
  return `+26378${2_000_000 + Math.floor(Math.random() * 6_000_000)}`;
}

/** Waits for an SMS to `phone` that matches `pattern`, and returns the newest one's text. */
export async function waitForSms(phone, pattern) {
  async function findText() {
    const messages = await callApi('GET', `/dev/sms?${new URLSearchParams({ phone })}`);
    return messages.find(({ text }) => pattern.test(text))?.text;
  }
  await expect.poll(findText, `an SMS to ${phone} that matches ${pattern}`).toBeDefined();
  return findText();
}

/** Waits for a 6-digit code sent to `phone`, and returns the newest one. */
export async function waitForSmsCode(phone) {
  const codePattern = /\b\d{6}\b/;
  const text = await waitForSms(phone, codePattern);
  return text.match(codePattern)[0];
}

/** Runs `manage.py` with `args` on the database of the tests, and returns its standard output. */
export function runManagementCommand(...args) {
  return runManagementCommandWith(environment, args);
}

export async function runManagementCommandWith(env, args) {
  const { stdout } = await promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'python', 'manage.py', ...args],
    { cwd: ROOT_DIRECTORY, env },
  );
  return stdout;
}

/** Records a fill by a new attendant. `owner` is a result of `createAccount`. */
export async function redeemPass(owner, passIndex, litres) {
  const { token } = await createAccount({ attendant: true });
  const pass = await callApi('GET', `/passes/${owner.passIds[passIndex]}`, owner);
  const body = { id: crypto.randomUUID(), passCode: pass.shortCode, litres };
  await callApi('POST', '/redemptions', { token, body });
}
