/** A name as it is searched and sorted: without accents or case. */
export const foldName = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

export const nameColumns = (name) => ({ name, searchName: foldName(name) });
