import { buildPage } from '@test/e2e/support/buildPage';

import { prepareEngine } from '../../dev/host/prepareEngine';

export default async function setUpScenes(): Promise<void> {
  const [engineNotice] = await Promise.all([prepareEngine(), buildPage()]);
  process.env.UNDERTONE_ENGINE_NOTICE = engineNotice ?? '';
}
