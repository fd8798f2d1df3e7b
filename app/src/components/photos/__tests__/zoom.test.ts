import { FITTED, keptInFrame, MAX_SCALE, scaledAbout } from '../zoom';

const phone = { width: 400, height: 800 };

it('keeps the spot under the fingers still, and stops at both ends of the range', () => {
  const focus = { x: 100, y: -50 };
  expect(scaledAbout(FITTED, 3, focus)).toEqual({ scale: 3, x: -200, y: 100 });
  expect(scaledAbout(FITTED, 100, focus).scale).toBe(MAX_SCALE);
  expect(scaledAbout(FITTED, 0.1, focus)).toEqual(FITTED);
});

it('moves a photo only as far as it overhangs the frame', () => {
  const dragged = { scale: 2, x: 999, y: 999 };
  expect(keptInFrame(dragged, phone, 4 / 3)).toEqual({ scale: 2, x: 200, y: 0 });
  // A tall receipt overhangs the other way.
  expect(keptInFrame(dragged, phone, 1 / 4)).toEqual({ scale: 2, x: 0, y: 400 });
});
