import { formatInTimeZone } from 'date-fns-tz';
import { es } from 'date-fns/locale/es';

/** An instant in Spanish and in the practice's zone, never the phone's. `pattern` is date-fns's. */
export const formatInstant = (instant, timezone, pattern) =>
	formatInTimeZone(instant, timezone, pattern, { locale: es });

export const longDate = (instant, timezone) =>
	formatInstant(instant, timezone, "d 'de' MMMM 'de' yyyy");

export const clockTime = (instant, timezone) => formatInstant(instant, timezone, 'H:mm');
