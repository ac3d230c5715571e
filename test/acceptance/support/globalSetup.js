import { startPreviewSite } from './startPreviewSite.js';

export default async function setUpSite(project) {
  const { previewUrl, serverUrl, stopSite } = await startPreviewSite();
  project.provide('site', { previewUrl, serverUrl });
  return stopSite;
}
