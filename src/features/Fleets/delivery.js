export const DELIVERY_ICONS = {
  app: 'phone-portrait-outline',
  code: 'chatbubble-ellipses-outline',
};

export const BATCH_KINDS_BY_METHOD = { app: 'gift', code: 'driver_pass' };

const MIN_ORDER_LITRES = 5;
const MAX_ORDER_LITRES = 1000;

/** Buy's route parameters for the order that is closest to the recipient's last send. */
export function buildSendAgainParams({ id, lastSend }) {
  const litres = Math.min(Math.max(Math.ceil(lastSend.litres), MIN_ORDER_LITRES), MAX_ORDER_LITRES);
  return { recipientId: id, grade: lastSend.grade, litres };
}
