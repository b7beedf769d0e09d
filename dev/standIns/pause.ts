export async function pause(ms: number): Promise<void> {
  if (ms > 0) {
    await new Promise<void>(resolve => setTimeout(resolve, ms));
  }
}
