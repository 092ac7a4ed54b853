// The revocation list's entries. docs/formats.md describes the format.
import { base64 } from '@scure/base';
import nacl from 'tweetnacl';

import { encodeText } from './bytes';

const FINGERPRINT_LENGTH = 6;
const FINGERPRINT_PATTERN = /.{6}/g;

const fingerprintText = (text) =>
  base64.encode(nacl.hash(encodeText(text))).slice(0, FINGERPRINT_LENGTH);

export const fingerprintCode = ({ passId, codeVersion }) =>
  fingerprintText(`${passId}:${codeVersion}`);

export const fingerprintDeviceKey = ({ ownerHash, deviceKey }) =>
  fingerprintText(`${ownerHash}:${deviceKey}`);

const splitFingerprints = (fingerprints) => fingerprints.match(FINGERPRINT_PATTERN) ?? [];

/** Joins two concatenated lists, without duplicates. */
export const mergeFingerprints = (first, second) =>
  [...new Set(splitFingerprints(first + second))].join('');

/** The native search rules out nearly every list. Splitting rules out a match across two entries. */
export const hasFingerprint = (fingerprints, fingerprint) =>
  fingerprints.includes(fingerprint) && splitFingerprints(fingerprints).includes(fingerprint);
