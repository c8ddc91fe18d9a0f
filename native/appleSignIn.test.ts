import {
  appleAuth,
  appleAuthAndroid,
} from '@invertase/react-native-apple-authentication';
import {Platform} from 'react-native';
import {appleSignIn} from './appleSignIn';

jest.mock('react-native-config', () => ({
  Config: {
    APPLE_SERVICES_ID: 'es.morral.web',
    APPLE_REDIRECT_URI: 'https://morral.example/apple',
  },
}));
jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Operation: {LOGIN: 1},
    Error: {CANCELED: '1001'},
  },
  appleAuthAndroid: {
    configure: jest.fn(),
    signIn: jest.fn(),
    ResponseType: {ALL: 'ALL'},
    Scope: {EMAIL: 'EMAIL'},
    Error: {SIGNIN_CANCELLED: 'E_SIGNIN_CANCELLED_ERROR'},
  },
}));

const CREDENTIAL = {identityToken: 'token', authorizationCode: 'code'};

describe('on iOS', () => {
  const performRequest = jest.mocked(appleAuth.performRequest);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    performRequest.mockResolvedValue({...CREDENTIAL, email: null});
  });

  it('sends the raw nonce and asks for no personal data', async () => {
    await appleSignIn.signIn('raw');

    expect(performRequest).toHaveBeenLastCalledWith({
      nonce: 'raw',
      requestedOperation: 1,
      requestedScopes: [],
    });
  });

  it('resolves null when cancelled', async () => {
    performRequest.mockRejectedValue({code: '1001'});

    expect(await appleSignIn.signIn('raw')).toBeNull();
  });

  it('rejects any other failure', async () => {
    performRequest.mockRejectedValue({code: '1004'});

    await expect(appleSignIn.signIn('raw')).rejects.toEqual({code: '1004'});
  });
});

describe('on Android', () => {
  const signIn = jest.mocked(appleAuthAndroid.signIn);

  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
    signIn.mockResolvedValue({id_token: 'token', code: 'code'});
  });

  it('renames the fields of the response', async () => {
    expect(await appleSignIn.signIn('raw')).toEqual(CREDENTIAL);
  });

  it('requests both the token and the code with the raw nonce', async () => {
    await appleSignIn.signIn('raw');

    expect(appleAuthAndroid.configure).toHaveBeenLastCalledWith(
      expect.objectContaining({nonce: 'raw', responseType: 'ALL'}),
    );
  });

  it('resolves null when cancelled', async () => {
    signIn.mockRejectedValue(new Error('E_SIGNIN_CANCELLED_ERROR'));

    expect(await appleSignIn.signIn('raw')).toBeNull();
  });
});
