import {
  asked,
  button,
  change,
  enterPin,
  happen,
  heading,
  isLocked,
  labels,
  press,
  relock,
  screen,
  startLocked,
  swipe,
  text,
  withCaughtErrors,
} from '../support/phone';

const toggle = name => screen.getByRole('switch', { name });

describe('tools', () => {
  test('show the phone’s state', async () => {
    await startLocked({ wifi: true, bluetooth: false, ringer: 'vibrate' });
    await swipe('down');
    expect(toggle('Wi-Fi')).toBeChecked();
    expect(toggle('Bluetooth')).not.toBeChecked();
    expect(screen.getByRole('radio', { name: 'Vibrate' })).toBeChecked();
  });

  test('follow a change made elsewhere', async () => {
    const phone = await startLocked();
    await swipe('down');
    await change(phone, { flashlight: true });
    expect(toggle('Flashlight')).toBeChecked();
  });

  test('disable what the phone lacks', async () => {
    await startLocked({ flashlight: null });
    await swipe('down');
    expect(toggle('Flashlight')).toBeDisabled();
  });

  test('close with a swipe up', async () => {
    await startLocked();
    await swipe('down');
    await swipe('up', 'Tools');
    expect(text('Swipe to unlock')).toBeOnTheScreen();
  });
});

describe('the camera', () => {
  async function openCamera(changes) {
    const phone = await startLocked(changes);
    await press('Camera');
    return phone;
  }

  test('flips', async () => {
    const phone = await openCamera();
    await press('Flip camera', 'Take photo');
    expect(asked(phone)).toEqual(['Save a front photo']);
  });

  test('offers no way into earlier photos', async () => {
    await openCamera();
    await press('Take photo');
    expect(labels('button')).toEqual(['Back', 'Flip camera', 'Take photo']);
  });

  test('is released on screen-off', async () => {
    const phone = await openCamera();
    expect(phone.getState().cameraInUse).toBe('back');
    await happen(phone.sleep);
    expect(phone.getState().cameraInUse).toBeNull();
  });

  test('says when a photo could not be saved', async () => {
    await change(await openCamera(), { diskFull: true });
    await press('Take photo');
    expect(text(/Couldn’t save the photo/)).toBeOnTheScreen();
  });

  test('says when its permission is missing', async () => {
    await openCamera({ permissions: { camera: 'denied' } });
    expect(heading('Camera access is off')).toBeOnTheScreen();
  });
});

describe('the music bar', () => {
  test('follows the track', async () => {
    await startLocked({ musicPlaying: true });
    await press('Next track');
    expect(text('Monsoon Post')).toBeOnTheScreen();
    expect(text('Kavya Rao')).toBeOnTheScreen();
  });

  test('stays after a pause made here', async () => {
    const phone = await startLocked({ musicPlaying: true });
    await press('Pause');
    await relock(phone);
    expect(button('Play')).toBeOnTheScreen();
  });

  test('goes after a pause made elsewhere', async () => {
    const phone = await startLocked({ musicPlaying: true });
    await press('Pause', 'Play');
    await change(phone, { musicPlaying: false });
    expect(text('Long Shadows')).toBeNull();
  });

  test('does not take the lock screen down when it throws', async () => {
    const read = async () => ({
      session: { playing: true, title: { not: 'text' } },
    });
    const phone = await withCaughtErrors(() =>
      startLocked({}, ({ media }) => ({ media: { ...media, read } })),
    );
    expect(screen.getByRole('timer')).toBeOnTheScreen();

    await swipe('up');
    await enterPin();
    expect(isLocked(phone)).toBe(false);
  });
});
