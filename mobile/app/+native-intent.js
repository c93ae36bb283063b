/** Google's answer belongs to the screen that is waiting for it, so its link must not navigate. */
export function redirectSystemPath({ path, initial }) {
	if (!path.startsWith('citas://oauth')) return path;
	return initial ? '/' : null;
}
