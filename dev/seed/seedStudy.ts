export async function seedStudy(): Promise<void> {}
