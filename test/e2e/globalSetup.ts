import { buildApp, serveApp } from './appServer';

export default async function startAppServer() {
  buildApp();
  globalThis.appServer = await serveApp();
  process.env.NILAS_APP_URL = globalThis.appServer.url;
}
