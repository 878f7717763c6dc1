import { readFileSync, writeFileSync } from 'node:fs';
import { expect, test, vi } from 'vitest';
import { createFakeBlobUtil } from '../../../test/deviceLibraries/createFakeBlobUtil';
import { createFakeFileSystem } from '../../../test/deviceLibraries/createFakeFileSystem';
import type { UploadRequest } from '../network';
import { createFileTransfer } from './createFileTransfer';

const REQUEST: UploadRequest = {
  method: 'POST',
  url: 'https://api.example/photos',
  headers: { Authorization: 'Bearer token' },
  path: 'photo.jpg',
  contentType: 'image/jpeg',
};

function createFixture() {
  const { library: fileSystem } = createFakeFileSystem('android');
  const { library, requests } = createFakeBlobUtil();
  const directory = fileSystem.DocumentDirectoryPath;
  writeFileSync(`${directory}/photo.jpg`, 'pixels');
  return {
    directory,
    requests,
    transfer: createFileTransfer(library, fileSystem),
    waitForRequest: () =>
      vi.waitUntil(() => requests[0], { interval: 1, timeout: 30_000 }),
  };
}

test('uploadFile sends text parts before the file part, and reports progress', async () => {
  const { transfer, waitForRequest } = createFixture();
  const onProgress = vi.fn();
  const upload = transfer.uploadFile({
    ...REQUEST,
    onProgress,
    multipart: { textParts: { id: '7' }, fileName: '7.jpg' },
  });
  const request = await waitForRequest();
  request.reportUploadProgress?.(4, 6);
  request.sendResponse({ status: 201, body: '{}' });
  expect(await upload).toEqual({ status: 201, bodyText: '{}' });
  expect(onProgress.mock.calls).toEqual([[4]]);
  expect(request.body).toEqual([
    { name: 'id', data: '7' },
    { name: 'file', filename: '7.jpg', type: 'image/jpeg', data: 'pixels' },
  ]);
});

test('uploadFile sends a raw body and resolves for status 503', async () => {
  const { transfer, waitForRequest } = createFixture();
  const upload = transfer.uploadFile({ ...REQUEST, method: 'PUT' });
  const request = await waitForRequest();
  request.sendResponse({ status: 503, body: 'unavailable' });
  expect(await upload).toEqual({ status: 503, bodyText: 'unavailable' });
  expect(request).toMatchObject({
    method: 'PUT',
    body: 'pixels',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
  });
});

test('uploadFile sends nothing for a missing file or an aborted signal', async () => {
  const { transfer, requests } = createFixture();
  await expect(
    transfer.uploadFile({ ...REQUEST, path: 'absent.jpg' }),
  ).rejects.toThrow('path=absent.jpg');
  await expect(
    transfer.uploadFile({ ...REQUEST, signal: AbortSignal.abort() }),
  ).rejects.toThrow('aborted');
  expect(requests).toEqual([]);
});

test('an abort cancels the native request', async () => {
  const { transfer, waitForRequest } = createFixture();
  const controller = new AbortController();
  const upload = transfer.uploadFile({ ...REQUEST, signal: controller.signal });
  const request = await waitForRequest();
  controller.abort();
  await expect(upload).rejects.toThrow('canceled');
  expect(request.isCancelled).toBe(true);
});

test('a response without a status rejects', async () => {
  const { transfer, waitForRequest } = createFixture();
  const upload = transfer.uploadFile(REQUEST);
  (await waitForRequest()).sendResponse({ body: '{}' });
  await expect(upload).rejects.toThrow('without an HTTP status');
});

test('downloadFile writes to the storage path and lower-cases header names', async () => {
  const { transfer, waitForRequest, directory } = createFixture();
  const download = transfer.downloadFile({ ...REQUEST, path: 'tiles/1' });
  (await waitForRequest()).sendResponse({
    status: 404,
    headers: { 'Content-Type': 'text/plain' },
    body: 'no tile',
  });
  expect(await download).toEqual({
    status: 404,
    headers: { 'content-type': 'text/plain' },
  });
  expect(readFileSync(`${directory}/tiles/1`, 'utf8')).toBe('no tile');
});
