// A browser has no keychain, so the token lasts only as long as the tab.
const KEY = 'citas.token';

export const readToken = async () => sessionStorage.getItem(KEY);
export const saveToken = async (token) => sessionStorage.setItem(KEY, token);
export const forgetToken = async () => sessionStorage.removeItem(KEY);
