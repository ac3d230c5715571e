import { expect, it } from 'vitest';
import { openTestPreview } from './support/openTestPreview.js';
import { goBack, openSession } from './support/sessionActions.js';

it('keeps notes typed just before leaving the session', async () => {
  const { phone } = await openTestPreview({ sessions: [{}] });
  await openSession(phone);
  await phone.getByLabel('Notes').fill('Cold court. Volley more.');

  await goBack(phone);
  await openSession(phone);

  expect(await phone.getByLabel('Notes').inputValue()).toBe('Cold court. Volley more.');
});
