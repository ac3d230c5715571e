import { expect, it } from 'vitest';
import { launchWatch } from '../../../../test/factories/watch.js';
import privacyTexts from '../../src/locales/en/privacy.js';

it('shows every section of the privacy policy, from the home screen', async () => {
  const watch = await launchWatch();

  await watch.tapControls('openScreen:privacy');

  expect(watch.getViewModel().blocks.map((block) => block.text))
    .toEqual(expect.arrayContaining(Object.values(privacyTexts.body)));
});
