import { buildAccount } from '../../../test/accounts';
import { createErrorResponse, startDevice } from '../../../test/device';
import { buildClass, buildTerm } from '../../../test/records';
import { isInList } from '../../db/bulk';
import { classes } from '../../db/schema/planner';
import { reactivateClassesOnRenewal, saveActiveClasses } from './activeClasses';

const currentTerm = buildTerm();
const endedTerm = buildTerm({ startDate: '2026-08-24', endDate: '2026-12-18' });
const [art, biology, chemistry] = ['Art', 'Biology', 'Chemistry'].map((name) =>
  buildClass({ termId: currentTerm.id, name }),
);

/** Lapses with Art, Biology and `thirdClass`, keeps `selectedClasses` active, and then renews. */
async function startRenewedDevice(thirdClass, selectedClasses = [art, biology]) {
  const setActiveClasses = jest.fn(() => null);
  const { session, server } = await startDevice({
    account: buildAccount('free'),
    records: { terms: [currentTerm, endedTerm], classes: [art, biology, thirdClass] },
    routes: { 'PUT /me/active-classes': ({ body }) => setActiveClasses(body.classIds) },
  });
  const selectedIds = selectedClasses.map(({ id }) => id);
  await saveActiveClasses(session, selectedIds);
  await session.database.write((executor) =>
    executor.update(classes).set({ isActive: isInList(classes.id, selectedIds) }),
  );
  setActiveClasses.mockClear();
  server.account = buildAccount('premium', { id: session.userId });
  await session.syncNow();
  return { session, setActiveClasses };
}

test('a renewal reactivates a class that the lapse made inactive', async () => {
  const { session, setActiveClasses } = await startRenewedDevice(chemistry);

  await reactivateClassesOnRenewal(session);

  expect(setActiveClasses).toHaveBeenCalledWith([art.id, biology.id, chemistry.id]);
});

test.each([
  ['was inactive before the lapse', { ...chemistry, isActive: false }, [art, biology]],
  ['was left out although the limit had room', chemistry, [art]],
  ['belongs to an ended term', { ...chemistry, termId: endedTerm.id }, [art, biology]],
])(
  'a renewal does not reactivate a class that %s',
  async (_description, thirdClass, selectedClasses) => {
    const { session, setActiveClasses } = await startRenewedDevice(thirdClass, selectedClasses);

    await reactivateClassesOnRenewal(session);

    expect(setActiveClasses).not.toHaveBeenCalled();
  },
);

test('a failed reactivation is repeated until it succeeds', async () => {
  const { session, setActiveClasses } = await startRenewedDevice(chemistry);
  setActiveClasses.mockReturnValueOnce(createErrorResponse(500, 'internal_error'));

  for (let runCount = 0; runCount < 3; runCount += 1) await reactivateClassesOnRenewal(session);

  expect(setActiveClasses).toHaveBeenCalledTimes(2);
});
