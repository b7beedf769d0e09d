export default async function stopPreview() {
  await global.previewServer.close();
}
