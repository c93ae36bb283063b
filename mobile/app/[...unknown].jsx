/** The gate never offers this route, so an unknown address opens the first screen that it does offer. */
export default function UnknownRoute() {
	return null;
}
