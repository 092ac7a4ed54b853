// The QR text that an attendant shows for a customer to scan. Upper case makes a smaller code.
const PUMP_CODE_PATTERN = /^ZADZA-PUMP:([0-9A-F]{8}(?:-[0-9A-F]{4}){3}-[0-9A-F]{12})$/;

export const encodePumpCode = (id) => `ZADZA-PUMP:${id.toUpperCase()}`;

/** Returns the pump code's id, or undefined for any other text. */
export const decodePumpCode = (text) => PUMP_CODE_PATTERN.exec(text.trim())?.[1].toLowerCase();
