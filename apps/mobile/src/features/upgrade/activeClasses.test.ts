import { buildAccount } from '../../../test/accounts';
import { createErrorResponse, startDevice } from '../../../test/device';
import { buildClass, buildTerm } from '../../../test/records';
import { reactivateClassesOnRenewal } from './activeClasses';

const currentTerm = buildTerm();
const endedTerm = buildTerm({ startDate: '2026-08-24', endDate: '2026-12-18' });
const activeClass = buildClass({ termId: currentTerm.id });
const inactiveClass = buildClass({ termId: currentTerm.id, isActive: false });
const endedClass = buildClass({ termId: endedTerm.id, isActive: false });

async function startPremiumDevice(previousTier: string) {
  const setActiveClasses = jest.fn(() => null);
  const { session, server } = await startDevice({
    account: buildAccount(previousTier),
    records: { terms: [currentTerm, endedTerm], classes: [activeClass, inactiveClass, endedClass] },
    routes: { 'PUT /me/active-classes': ({ body }) => setActiveClasses(body.classIds) },
  });
  await reactivateClassesOnRenewal(session);
  server.account = buildAccount('premium', { id: session.userId });
  await session.syncNow();
  return { session, setActiveClasses };
}

test('a renewal reactivates the classes of the current term only', async () => {
  const { session, setActiveClasses } = await startPremiumDevice('free');

  await reactivateClassesOnRenewal(session);

  expect(setActiveClasses).toHaveBeenCalledWith([activeClass.id, inactiveClass.id]);
});

test('a class that a premium student made inactive stays inactive', async () => {
  const { session, setActiveClasses } = await startPremiumDevice('premium');

  await reactivateClassesOnRenewal(session);

  expect(setActiveClasses).not.toHaveBeenCalled();
});

test('a failed reactivation is repeated until it succeeds', async () => {
  const { session, setActiveClasses } = await startPremiumDevice('free');
  setActiveClasses.mockReturnValueOnce(createErrorResponse(500, 'internal_error'));

  for (let runCount = 0; runCount < 3; runCount += 1) await reactivateClassesOnRenewal(session);

  expect(setActiveClasses).toHaveBeenCalledTimes(2);
});
