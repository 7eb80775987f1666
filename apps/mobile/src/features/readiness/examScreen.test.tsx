import { pressButtons, pressControl } from '../../../test/interactions';
import { buildMaterial } from '../../../test/materials';
import { buildItem, buildSemester } from '../../../test/records';
import { renderApp } from '../../../test/renderApp';

const semester = buildSemester();
const material = buildMaterial({ classId: semester.classes[0].id });

test.each([
  ['links the covered materials', null, [material.id]],
  ['removes the links', [], null],
])('toggling the default coverage %s', async (_description, materialIds, expectedIds) => {
  const exam = buildItem({ classId: material.classId, type: 'exam', materialIds });
  const { server } = await renderApp(`/exam/${exam.id}`, {
    records: { ...semester, materials: [material], items: [exam] },
  });
  await pressButtons(/^What it covers/);

  await pressControl('switch', 'Everything added since the last exam');

  expect(server.listRecords('items')).toMatchObject([{ materialIds: expectedIds }]);
});
