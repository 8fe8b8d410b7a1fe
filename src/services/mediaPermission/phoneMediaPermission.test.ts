import { openSettings, requestMultiple } from 'react-native-permissions';
import { setPlatform } from '@test/fakes/phone/setPlatform';
import { phoneMediaPermission } from './phoneMediaPermission';

jest.mock('react-native-permissions', () => require('react-native-permissions/mock'));

beforeEach(() => jest.clearAllMocks());

describe('requestAccess', () => {
  it.each([
    [28, ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']],
    [32, ['READ_EXTERNAL_STORAGE']],
    [33, ['READ_MEDIA_AUDIO']],
  ])('on API %i requests %j', async (apiLevel, expectedNames) => {
    setPlatform('android', apiLevel);

    await expect(phoneMediaPermission.requestAccess()).resolves.toBe(true);

    expect(requestMultiple).toHaveBeenCalledWith(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  it.each(['denied', 'blocked'])('resolves to false when the permission is %s', async (status) => {
    setPlatform('android');
    requestMultiple.mockResolvedValueOnce({ 'android.permission.READ_MEDIA_AUDIO': status });

    await expect(phoneMediaPermission.requestAccess()).resolves.toBe(false);
  });

  it('needs no prompt on iOS', async () => {
    setPlatform('ios');

    await expect(phoneMediaPermission.requestAccess()).resolves.toBe(true);

    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describe('openSettings', () => {
  it("opens the app's own page", async () => {
    await phoneMediaPermission.openSettings();

    expect(openSettings).toHaveBeenCalledWith('application');
  });
});
