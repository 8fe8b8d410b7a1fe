import { buildEngineOrThrow } from '../../../dev/engine/buildEngine';
import { buildPage } from './buildPage';

export default async function setUpTests(): Promise<void> {
  await Promise.all([buildEngineOrThrow(), buildPage()]);
}
