import { act, render, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'node:fs';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { phone, setAppState } from '../../test/phone/phone';
import { toPath } from '../common/platform/storage/disk';
import { CameraView } from './CameraView';

async function show({ active = true, flash = false } = {}) {
  const ref = createRef();
  const onStatus = jest.fn();
  const view = (props) => (
    <CameraView
      ref={ref}
      active={active}
      flash={flash}
      label="Camera"
      onStatus={onStatus}
      onError={() => {}}
      {...props}
    />
  );
  const { rerender } = await render(view());
  return {
    ref,
    update: (props) => rerender(view(props)),
    reaches: (status) => waitFor(() => expect(onStatus).toHaveBeenLastCalledWith(status)),
  };
}

test('asks only once active, and is not ready while it has let go of the camera', async () => {
  const camera = await show({ active: false });
  expect(phone.cameraPrompts).toBe(0);
  await camera.update({ active: true });
  await camera.reaches({ state: 'ready', hasFlash: true });
  await camera.update({ active: false });
  await camera.reaches({ state: 'starting' });
});

test('does not ask again after a refusal, and notices a grant in the settings', async () => {
  phone.allowsCamera = false;
  const camera = await show();
  await camera.reaches({ state: 'denied' });
  await camera.update({ active: false });
  await camera.update({ active: true });
  expect(phone.cameraPrompts).toBe(1);
  phone.cameraPermission = 'authorized';
  await act(() => setAppState('active'));
  await camera.reaches({ state: 'ready', hasFlash: true });
});

test('lets go of the camera in the background, and has it again on return', async () => {
  const camera = await show();
  await camera.reaches({ state: 'ready', hasFlash: true });
  await act(() => setAppState('background'));
  expect(phone.lensInUse).toBeNull();
  await act(() => setAppState('active'));
  await camera.reaches({ state: 'ready', hasFlash: true });
  await camera.ref.current.takePicture();
});

test('an iPhone may switch lenses to focus closely, and starts on the main one', async () => {
  phone.lenses = ['telephoto', 'wide-angle', 'dual-wide'];
  await (await show()).reaches({ state: 'ready', hasFlash: true });
  expect(phone.lensInUse).toEqual(
    Platform.OS === 'ios' ? { type: 'dual-wide', zoom: 2 } : { type: 'wide-angle' },
  );
});

test.each(['missing', 'inUse'])('a camera that is %s is unavailable', async (kind) => {
  phone.camera = kind;
  await (await show()).reaches({ state: 'unavailable' });
});

test.each([
  ['present', 'on'],
  ['noFlash', 'off'],
])('overlapping shots keep their order; camera %s, flash %s', async (kind, flashMode) => {
  phone.camera = kind;
  phone.photos = [Buffer.from('first'), Buffer.from('second')];
  const camera = await show({ flash: true });
  await camera.reaches({ state: 'ready', hasFlash: kind === 'present' });
  const shots = await Promise.all([1, 2].map(() => camera.ref.current.takePicture()));
  expect(shots.map(({ uri }) => readFileSync(toPath(uri), 'utf8'))).toEqual(['first', 'second']);
  expect(phone.flashModes).toEqual([flashMode, flashMode]);
});

test('a failed shot does not spoil the next', async () => {
  const camera = await show();
  await camera.reaches({ state: 'ready', hasFlash: true });
  phone.diskFull = true;
  await expect(camera.ref.current.takePicture()).rejects.toThrow('No space left');
  phone.diskFull = false;
  expect((await camera.ref.current.takePicture()).uri).toMatch(/^file:\/\/\//);
});
