// Stands in for socket.io-client.
import { act } from '@testing-library/react-native';

let handlers = {};

export const io = jest.fn(() => ({
	on: (event, handler) => Object.assign(handlers, { [event]: handler }),
	off() {
		handlers = {};
		return this;
	},
	disconnect() {},
}));

/** Delivers an event as the server would. */
export const announce = (event, payload) => act(async () => void handlers[event](payload));
