// `queue` keeps a flood of reminders out of the way of conversations. `answers` marks what responds
// to the patient: it passes a no-contact wish, and is repeated when its fate is unknown.
export const PURPOSES = {
	reply: { queue: 'replies', sender: 'assistant', answers: true },
	emergency: { queue: 'replies', sender: 'assistant', answers: true, goesFirst: true },
	professional: { queue: 'replies', sender: 'professional', answers: true },
	notice: { queue: 'replies', sender: 'assistant' },
	waiting: { queue: 'replies', sender: 'system', templateOnly: true },
	// To an erased patient, who has no thread left in which to follow up a refusal.
	farewell: { queue: 'replies', templateOnly: true },
	reminder: { queue: 'reminders', sender: 'assistant' },
};

export const purposesOf = (queue) =>
	Object.keys(PURPOSES).filter((purpose) => PURPOSES[purpose].queue === queue);
