/** The public pages that the app and the other pages link to. */
export const pageUrls = ({ publicUrl }) => ({
	privacy: `${publicUrl}/privacidad`,
	terms: `${publicUrl}/terminos`,
	deletion: `${publicUrl}/eliminar-cuenta`,
});
