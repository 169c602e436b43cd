import { render, screen } from '@testing-library/react-native';
import {
  AppRegistry,
  BackHandler,
  DeviceEventEmitter,
  Platform,
} from 'react-native';
import { testProvider } from '../../../dev/testProvider';
import { provider } from '../../../src/config/provider';
import id from '../../../src/i18n/translations/id';
import { answerAsFirebase } from '../support/firebase';
import { happen, settle, tap } from '../support/screens';

jest.mock('@react-native-async-storage/async-storage', () => ({
  createAsyncStorage: () =>
    require('../support/fakePhone').createFakePhone().storage,
}));
jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {},
  STORAGE_TYPE: {},
  getGenericPassword: async () => false,
  setGenericPassword: async () => true,
  resetGenericPassword: async () => true,
}));

const onAndroid = Platform.OS === 'android';

const register = jest
  .spyOn(AppRegistry, 'registerComponent')
  .mockImplementation(() => {});
require('../../../index');
const [registeredName, getRoot] = register.mock.lastCall;

const mount = () => {
  const Root = getRoot();
  render(<Root />);
  return settle();
};

test('registers under the name that the native projects start', () => {
  expect(registeredName).toBe('Kunang');
});

test('unconfigured, it says so and calls nobody', async () => {
  provider.firebase = { apiKey: '', projectId: '', appId: '' };
  await mount();
  expect(screen.getByText(id.notConfigured.title)).toBeOnTheScreen();
  expect(fetch).not.toHaveBeenCalled();
});

describe('configured', () => {
  beforeEach(() => {
    Object.assign(provider, testProvider);
    fetch.mockImplementation(answerAsFirebase);
    return mount();
  });

  test('it opens on Welcome in Indonesian, and asks its own project for the time', () => {
    expect(screen.getByText('Masuk / Aktivasi')).toBeOnTheScreen();
    expect(fetch.mock.calls).toMatchObject([
      [
        expect.stringMatching(/asia-southeast2-demo-kunang\..*\/api$/),
        { body: expect.stringContaining('getTime') },
      ],
    ]);
  });

  test('it connects again when mounted anew in the same process', async () => {
    screen.unmount();
    fetch.mockClear();
    await mount();
    expect(fetch).toHaveBeenCalledTimes(1);
  });

  test('the installation form has this platform’s map and date picker', async () => {
    const {
      DateTimePickerAndroid,
    } = require('@react-native-community/datetimepicker');
    const { androidApiKey } = require('../../../src/config/maps.json');
    await tap(id.installation.request);
    expect(screen.queryAllByLabelText(id.installation.mapLabel)).toHaveLength(
      onAndroid && !androidApiKey ? 0 : 1,
    );
    await tap(id.installation.chooseDate);
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
    expect(screen.UNSAFE_queryAllByType('DateTimePicker')).toHaveLength(
      onAndroid ? 0 : 1,
    );
  });

  test('the back button goes back and then leaves, on Android only', async () => {
    const exit = jest
      .spyOn(BackHandler, 'exitApp')
      .mockImplementation(() => {});
    const pressBack = () =>
      happen(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await tap(id.welcome.signIn);
    await pressBack();
    expect(screen.queryAllByText(id.phone.heading)).toHaveLength(
      onAndroid ? 0 : 1,
    );
    await pressBack();
    expect(exit).toHaveBeenCalledTimes(onAndroid ? 1 : 0);
  });
});
