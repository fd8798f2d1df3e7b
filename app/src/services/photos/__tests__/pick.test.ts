import { DAY } from '@showroom/domain/time';
import * as picker from 'expo-image-picker';

import { api } from '@/services/api';
import { setServerTime } from '@/services/serverClock';
import { photosOf, usePhotoActivity, usePhotoDrafts } from '@/stores/photoDrafts';

import { resumeUploads } from '../drafts';
import { pickPhotos, recoverPick } from '../pick';

// These stand in for the phone's camera, image codec and disk, which a browser test cannot reach.
jest.mock('expo-image-picker');
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => crypto.getRandomValues(bytes) }));
jest.mock('../shrink', () => ({ shrink: async ({ uri }) => uri, mimeTypeOf: () => 'image/jpeg' }));
jest.mock('../files', () => ({
  keepFile: async (_, uri) => uri,
  deleteFile: async () => undefined,
  formPart: async () => new Blob(),
}));

const target = { draftId: 'receipt', max: 2, kind: 'document', orderId: 'order' };
const route = { name: 'Payment', params: { orderId: 'order' } };
const shot = (...uris) => ({ assets: uris.map((uri) => ({ uri })) });
const settled = () => new Promise((resolve) => setTimeout(resolve));
const keys = () => photosOf('receipt').map(({ uploaded }) => uploaded?.key);

beforeEach(() => {
  jest.clearAllMocks();
  let uploads = 0;
  jest.spyOn(api, 'post').mockImplementation(async () => ({ key: `key${++uploads}` }));
  usePhotoDrafts.setState({ photos: [], picking: null });
});

test('a refused camera is said so, and the gallery still works up to the limit', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await pickPhotos('camera', target, route);
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(usePhotoActivity.getState().byDraft.receipt).toBe('denied');

  picker.launchImageLibraryAsync.mockResolvedValue(shot('a', 'b', 'c'));
  await pickPhotos('gallery', target, route);
  await settled();
  expect(keys()).toEqual(['key1', 'key2']);
  expect(usePhotoActivity.getState().byDraft.receipt).toBeUndefined();
});

test('a photo taken while the app was dead reaches its form, once', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  void pickPhotos('camera', target, route);
  await settled();

  picker.getPendingResultAsync.mockResolvedValue(shot('a'));
  expect(await recoverPick()).toEqual(route);
  expect(await recoverPick()).toBeUndefined();
  await settled();
  expect(keys()).toEqual(['key1']);
});

test('an upload that the shop has since deleted is made again', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue(shot('a'));
  await pickPhotos('gallery', target, route);
  await settled();
  await resumeUploads('receipt');
  await settled();
  expect(keys()).toEqual(['key1']);

  setServerTime(Date.now() + DAY);
  await resumeUploads('receipt');
  await settled();
  expect(keys()).toEqual(['key2']);
});
