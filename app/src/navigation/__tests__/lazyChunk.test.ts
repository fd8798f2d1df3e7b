import { lazyChunk } from '../lazyChunk.web';

test('a failure stays shown through a try in the background, until the person retries', async () => {
  let arrive;
  const download = jest
    .fn()
    .mockRejectedValueOnce(new Error('No connection'))
    .mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  const { useChunk, load } = lazyChunk(download);
  await load({ awaited: true });

  void load({ awaited: false });
  expect(useChunk.getState()).toEqual({ failed: true });

  const retried = load({ awaited: true });
  expect(useChunk.getState()).toEqual({ failed: false });

  arrive('screens');
  await retried;
  expect(useChunk.getState()).toEqual({ module: 'screens', failed: false });
  expect(download).toHaveBeenCalledTimes(2);
});
