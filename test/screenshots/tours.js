/**
 * The walks that reach every screen. A step taps the control with that name on the phone.
 * ">name" uses a control beside the phone, "label=text" fills one in, and "@name" takes a picture.
 */
export function tours(pin) {
  const unlock = ['Unlock', ...pin];
  const settings = ['>Sample phone', ...unlock, 'Veranda'];
  const skip = count => Array(count).fill('Skip');
  const relock = ['>Home', '>Power', '>Power'];

  // prettier-ignore
  return {
    onboarding: [
      '@welcome', 'Get started', '@step', 'Allow', 'Grant', '@allowed', 'Continue', 'Skip', 'Allow',
      'Deny for good', '@blocked', ...skip(5), '@methods', 'PIN', '@offer', 'Continue without one',
      '1', '2', 'Continue', '@pin', 'Back', 'Password', '@password', 'Back', 'Pattern',
      'Dot 1', 'Dot 3', 'Dot 5', 'Dot 8', '@pattern',
    ],
    lock: [
      '>Sample phone', '>Charging', '@glance', 'Unlock', '2', '@unlock', 'Back', '>Signal', ...relock,
      'People', '@people', 'Chat with Dad', '@chat-app', '>Back', 'Back', 'News', '@news', 'Back',
      'Tools', '@tools', 'Camera', 'Take photo', '@camera', ...relock, 'Calls: Missed call', '@notifications',
      'Back', 'Search', '@search-empty', 'People, apps and the web=a', '@search',
      'Text Ana Silva', ...'0'.repeat(20), '@lockout',
    ],
    settings: [
      ...settings, '@settings', 'People', '@people', 'Edit Ana Silva', '@person', 'Remove', '@undo', 'Add people',
      '@picker', 'Ana Silva', '@number', '>Restart', ...unlock, 'Veranda', 'Favourite apps', '@favourites',
      'Choose apps', '@apps', 'Back', 'Back', 'Notifications', '@rules', 'Atlas', '@rule',
    ],
    more: [
      ...settings, 'Wallpaper', '@wallpaper', 'Back', 'News', '@news', 'Back', 'Weather', '@weather', 'Back',
      'Rewards', '@points', '>Market=IN', 'Rewards', '@coupons', 'Back', 'Permissions', '@permissions', 'Back',
      'Lock screen', '@turn-off', ...relock, 'News', 'Valley forest gains full protection', ...pin, '@reader',
      '>Airplane mode', '>Power', '>Power', ...unlock, '@reader-error',
    ],
    skipped: [
      '>Airplane mode', 'Get started', ...skip(7), 'None', '@settings', 'People', '@no-people', 'Add people',
      '@no-access', 'Back', 'Back', 'Favourite apps', '@no-apps', 'Back', 'Permissions', '@permissions',
      '>overlay', ...relock, '@glance', 'People', '@people', 'Back', 'News', '@news', 'Back', 'Camera', '@camera',
      'Back', '>contacts', 'People', 'Choose people', 'Dad', ...relock, 'People', '@one-person',
    ],
    extremes: [
      ...settings, 'Wallpaper', 'Choose a photo', 'White photo', ...relock, '@white', 'People', '@white-people',
      'Back', '>news=slow', 'News', '@loading', '>news=working', 'National', '>Airplane mode', '@offline', 'Back',
      'Unlock', '@white-unlock', ...pin, 'Veranda', 'Wallpaper', 'Choose a photo', 'Black photo', ...relock, '@black',
      'People', '@black-people', '>Keystore broken', '>Restart', 'Unlock', '@unreadable',
    ],
  };
}
