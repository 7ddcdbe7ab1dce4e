import { confine, FITTED, zoomAbout } from './zoomGeometry';

test('the point under the fingers stays there', () => {
  expect(zoomAbout(FITTED, 2, 100, -50)).toEqual({ scale: 2, x: -100, y: 50 });
});

test('zoom stays between the whole picture and six times', () => {
  expect(zoomAbout(FITTED, 0.2, 100, 100)).toEqual(FITTED);
  expect(zoomAbout(FITTED, 50, 0, 0).scale).toBe(6);
});

test('a long receipt pans along its length, and stays centred across it', () => {
  const pushed = { scale: 2, x: 900, y: 900 };
  expect(confine(pushed, { width: 400, height: 2000 }, { width: 400, height: 600 })).toEqual({
    scale: 2,
    x: 0,
    y: 300,
  });
});
