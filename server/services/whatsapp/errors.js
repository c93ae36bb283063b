const GROUPS = [
	{ reaction: 'use_template', tellOperator: false, codes: [131047] },
	{ reaction: 'slow_person', tellOperator: false, codes: [131056] },
	{ reaction: 'slow_all', tellOperator: false, codes: [4, 80007, 130429] },
	{ reaction: 'retry', tellOperator: false, codes: [null, 1, 2, 131000, 131016, 131057, 133004] },
	// A dead token, a missing permission, or a restricted, unpaid or unregistered number.
	{
		reaction: 'pause_all',
		tellOperator: true,
		codes: [0, 10, 190, 368, 131005, 131031, 131042, 133010],
	},
	// About one recipient: nothing for the operator to mend.
	{ reaction: 'fail', tellOperator: false, codes: [130472, 131026, 131062] },
];

const REACTIONS = new Map(
	GROUPS.flatMap(({ codes, ...reaction }) => codes.map((code) => [code, reaction])),
);

const isPermissionError = (code) => code >= 200 && code <= 299;

/**
 * What to do about an error code, whether it came in the answer to a send or in a later status.
 * Every code not listed is final and ours to look into: a bad request, a missing or paused
 * template, a spam limit, or a marketing cap that shows a template was recategorised.
 */
export const reactionTo = (code) =>
	REACTIONS.get(code ?? null) ?? {
		reaction: isPermissionError(code) ? 'pause_all' : 'fail',
		tellOperator: true,
	};
