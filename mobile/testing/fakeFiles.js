// Stands in for expo-file-system: `files` holds each file's text by its address.
export const files = new Map();

export const Paths = { cache: { uri: 'file:///cache' } };

class Entry {
	constructor(parent, name) {
		this.uri = `${parent.uri}/${name}`;
	}
}

export class File extends Entry {
	create = () => files.set(this.uri, '');
	write = (text) => files.set(this.uri, text);
}

export class Directory extends Entry {
	#contents = () => [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
	delete = () => this.#contents().forEach((uri) => files.delete(uri));

	get exists() {
		return this.#contents().length > 0;
	}
}
