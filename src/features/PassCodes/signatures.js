import { hex } from '@scure/base';
import nacl from 'tweetnacl';

// Ed25519's group order, and its identity point as a signature's R. Both are hexadecimal.
const GROUP_ORDER = '1000000000000000000000000000000014def9dea2f79cd65812631a5cf5d3ed';
const IDENTITY_POINT = '01'.padEnd(64, '0');

/**
 * Verifies an Ed25519 signature as the server does. tweetnacl alone also accepts an S that is not
 * below the group order and an R of small order, and the sync would refuse such a fill.
 * @param {{message: Uint8Array, signature: Uint8Array}} signedMessage
 * @param {string} publicKey In hexadecimal.
 */
export function hasValidSignature({ message, signature }, publicKey) {
  const pointR = hex.encode(signature.slice(0, 32));
  const scalarS = hex.encode(signature.slice(32).reverse());
  return (
    pointR !== IDENTITY_POINT &&
    scalarS < GROUP_ORDER &&
    nacl.sign.detached.verify(message, signature, hex.decode(publicKey))
  );
}
