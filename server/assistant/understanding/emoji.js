/** The intent of a message with no letters or digits. */
export function readEmoji(text, expecting) {
	const isAsked = expecting === 'consent' || expecting === 'yes_no';
	if (isAsked && /[👎❌🚫🙅]/u.test(text)) return 'no';
	if (isAsked && /[👍👌✅✔☑🆗]/u.test(text)) return 'yes';
	if (/[👋🙋]/u.test(text)) return 'greeting';
	return /[👍👌✅✔☑🆗🙏😊🙂☺😀😃😁🤗🥰😘❤💕💖💙💚💜🫶🙌👏🤝😉]/u.test(text) ? 'thanks' : 'other';
}
