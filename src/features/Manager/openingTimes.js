const STEP_MINUTES = 30;
const DAY_MINUTES = 24 * 60;

const padNumber = (number) => String(number).padStart(2, '0');

/** Moves '06:00' to the next (`direction` 1) or previous (-1) half hour, around midnight. */
export function stepTime(time, direction) {
  const [hour, minute] = time.split(':').map(Number);
  const roundSteps = direction > 0 ? Math.floor : Math.ceil;
  const stepCount = roundSteps((hour * 60 + minute) / STEP_MINUTES) + direction;
  const minutes = (stepCount * STEP_MINUTES + DAY_MINUTES) % DAY_MINUTES;
  return `${padNumber(Math.floor(minutes / 60))}:${padNumber(minutes % 60)}`;
}
