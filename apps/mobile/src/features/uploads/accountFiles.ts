export async function removeAccountFiles(): Promise<void> {}
