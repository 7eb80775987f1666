import { startDeviceWithMaterial } from '../../../test/materials';
import { downloadOriginal, loadMaterialContent, pruneMaterialCache } from './materialCache';

const PART = {
  partIndex: 0,
  mimeType: 'text/plain',
  fileExtension: 'txt',
  sizeBytes: 7,
  durationSec: null,
};
const CONTENT = { passages: [], parts: [PART] };

async function openMaterialThenGoOffline(fields = {}) {
  const device = await startDeviceWithMaterial(fields);
  const { routes, material, session, services } = device;
  routes[`GET /materials/${material.id}/passages`] = () => CONTENT;
  routes[`GET /materials/${material.id}/file`] = () => new Response('Osmosis');
  await loadMaterialContent(session, material.id);
  const originalPath = await downloadOriginal(session, material, PART);
  services.connectivity.state.update({ isOnline: false });
  return { ...device, originalPath };
}

test('keeps the text and the original of an existing material', async () => {
  const { session, material, originalPath } = await openMaterialThenGoOffline();

  await pruneMaterialCache(session);

  expect(await loadMaterialContent(session, material.id)).toEqual(CONTENT);
  expect(await downloadOriginal(session, material, PART)).toBe(originalPath);
});

test('drops the text and the original of a deleted material', async () => {
  const { session, services, material, originalPath } = await openMaterialThenGoOffline();
  await session.writeRecords((writer) => writer.deleteRecords('materials', [material.id]));

  await pruneMaterialCache(session);

  await expect(loadMaterialContent(session, material.id)).rejects.toMatchObject({
    code: 'network',
  });
  expect(await services.files.getSizeBytes(originalPath)).toBe(0);
});

test('returns the text when the disk is full', async () => {
  const { routes, material, session, services } = await startDeviceWithMaterial();
  routes[`GET /materials/${material.id}/passages`] = () => CONTENT;
  services.files.state.update({ isDiskFull: true });

  expect(await loadMaterialContent(session, material.id)).toEqual(CONTENT);
});

test.each([
  ['Week 1/2 [final].TXT', 'Week 1_2 _final_.txt'],
  ['细胞 résumé', '细胞 résumé.txt'],
])('saves the original of %s as %s', async (fileName, expectedName) => {
  const { material, originalPath } = await openMaterialThenGoOffline({ fileName });

  expect(originalPath.split('/').slice(-3)).toEqual([material.id, '0', expectedName]);
});
