export default async function stopAppServer() {
  await globalThis.appServer.close();
}
