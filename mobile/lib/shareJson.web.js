// A browser has no share sheet for files, so the file is downloaded.
let fileUrl;

export const discardSharedFiles = () => URL.revokeObjectURL(fileUrl);

export async function shareJson(fileName, data) {
	discardSharedFiles();
	const file = new Blob([JSON.stringify(data, null, 2)], { type: 'application/json' });
	fileUrl = URL.createObjectURL(file);
	Object.assign(document.createElement('a'), { href: fileUrl, download: fileName }).click();
}
