import { MAX_PURCHASE_LITRES, MIN_LITRES } from '../Purchases/orderAmount';

export const DELIVERY_ICONS = {
  app: 'phone-portrait-outline',
  code: 'chatbubble-ellipses-outline',
};

export const BATCH_KINDS_BY_METHOD = { app: 'gift', code: 'driver_pass' };

/** Buy's route parameters for the order that is closest to the recipient's last send. */
export function buildSendAgainParams({ id, lastSend }) {
  const litres = Math.min(Math.max(Math.ceil(lastSend.litres), MIN_LITRES), MAX_PURCHASE_LITRES);
  return { recipientId: id, grade: lastSend.grade, litres };
}
