import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

const sharedFiles = () => new Directory(Paths.cache, 'exports');

export function discardSharedFiles() {
	const folder = sharedFiles();
	if (folder.exists) folder.delete();
}

/** The file outlasts the share sheet, because on Android the chosen app reads it afterwards. */
export async function shareJson(fileName, data) {
	discardSharedFiles();
	const file = new File(sharedFiles(), fileName);
	file.create({ intermediates: true });
	file.write(JSON.stringify(data, null, 2));
	await Sharing.shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
