// What a message needs to be told, whatever else it asks for.
import { practiceFacts } from '../replies/facts.js';
import { bookedUnder } from '../replies/general.js';

/** The answer to a question about the address, hours or modes, if the message has one. */
export function factsAskedFor({ practice, reading }) {
	const isAsking = reading.topics || reading.intent === 'practice_info';
	return isAsking ? practiceFacts(practice, reading.topics) : undefined;
}

const spanish = new Intl.Collator('es', { sensitivity: 'base' });
const firstName = (name) => name.split(' ')[0];

export const namesSomeoneElse = ({ reading, patient }) =>
	Boolean(reading.name && patient.name) &&
	spanish.compare(firstName(reading.name), firstName(patient.name)) !== 0;

/** A number is one patient, so whoever gives another name must know that it was not taken. */
export const nameInUse = (situation) =>
	namesSomeoneElse(situation) && bookedUnder(situation.patient.name);
