import type { AppDriver } from './AppDriver';
import type { ServerAccount } from './ServerAccount';

export const CELL_NOTES = `# Cells and energy

## Membrane transport

Diffusion is the movement of particles from a crowded region to a less crowded one.
Osmosis is the movement of water across a membrane toward the side with more solute.
Active transport is the movement of a substance against its gradient, paid for with ATP.
Endocytosis is the process in which a cell wraps its membrane around a particle to take it in.

## Cell structure

The nucleus is the organelle that stores the DNA of a eukaryotic cell.
A ribosome is the structure that joins amino acids into proteins.
A lysosome is the organelle that digests worn-out parts of the cell.
The Golgi apparatus is the organelle that sorts and packages proteins for delivery.

## Cellular respiration

Glycolysis is the pathway that splits one glucose molecule into two molecules of pyruvate.
Fermentation is the pathway that regenerates electron carriers when there is no oxygen.
The citric acid cycle is the series of reactions that oxidizes acetyl groups to carbon dioxide.
Chemiosmosis is the process that uses a proton gradient to make ATP.
`;

export function uploadNotes(account: ServerAccount) {
  return account.uploadMaterial('notes', 'Week 3 notes.txt', CELL_NOTES);
}

/** Returns the ready set with its cards and questions. */
export async function generateStudySet(
  account: ServerAccount,
  materialId: string,
  type: string,
  fields = {},
) {
  const id = crypto.randomUUID();
  await account.sendRequest('POST', '/study-sets', {
    id,
    type,
    classId: account.classId,
    sourceMaterialIds: [materialId],
    ...fields,
  });
  await account.waitUntilReady(`/study-sets/${id}`);
  return account.sendRequest('GET', `/study-sets/${id}`);
}

export function setGenerationFault(account: ServerAccount, isFailing: boolean) {
  return account.sendRequest('PUT', '/dev/generation-fault', { email: account.email, isFailing });
}

export function openStudyHub(app: AppDriver, account: ServerAccount) {
  return app.navigateTo(`/class/${account.classId}?tab=study`);
}

/** Chooses or types the correct answer, or a wrong one. */
export async function enterResponse(app: AppDriver, { choices, answer }, isCorrect: boolean) {
  if (!choices) return app.fillField('Your answer', isCorrect ? answer : 'something else');
  const choice = choices.find((candidate) => (candidate === answer) === isCorrect);
  await app.getControl('radiogroup', 'Your answer').getByText(choice, { exact: true }).click();
}

export async function answerQuizQuestion(app: AppDriver, question, isCorrect: boolean) {
  await enterResponse(app, question, isCorrect);
  if (question.kind === 'short') await app.pressButton('Check');
}

export async function gradeCard(app: AppDriver, gradeName: string) {
  await app.pressButton('Show answer');
  await app.pressButton(new RegExp(`^${gradeName},`));
}
