// A browser has no keychain.
export const readSecret = async (key: string): Promise<string | null> =>
  localStorage.getItem(`secret:${key}`);

export const writeSecret = async (key: string, value: string): Promise<void> =>
  localStorage.setItem(`secret:${key}`, value);

export const deleteSecret = async (key: string): Promise<void> => localStorage.removeItem(`secret:${key}`);
