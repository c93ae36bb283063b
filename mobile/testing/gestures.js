import { act, screen, userEvent } from '@testing-library/react-native';

/** Waits for the control with this role and name, and presses it. */
export const press = async (name, role = 'button') =>
	userEvent.press(await screen.findByRole(role, { name }));

export const fill = async (label, text) =>
	userEvent.paste(await screen.findByLabelText(label), text);

/** iOS's word that the hidden Modal with this label has left the screen. */
export function finishDismissal(label) {
	const [modal] = screen.UNSAFE_getAllByProps({ 'aria-label': label, visible: false });
	return act(async () => modal.props.onDismiss());
}
