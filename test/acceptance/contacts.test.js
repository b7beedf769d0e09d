import { ana, openPeoplePanel, withPeople } from '../support/people';
import { asked, isLocked, press } from '../support/phone';

test('8. Contact call', async () => {
  const phone = await openPeoplePanel(withPeople([ana]));

  await press('Call Ana');

  expect(asked(phone)).toEqual(['Call +12025550143']);
  expect(isLocked(phone)).toBe(true);
});
