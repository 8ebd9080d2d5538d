import { assertBuildEnvironment } from './assertBuildEnvironment';

const IOS_PRODUCTION_ENVIRONMENT = {
  EAS_BUILD_PROFILE: 'production',
  EAS_BUILD_PLATFORM: 'ios',
  PRIVACY_POLICY_URL: 'https://example.com/privacy',
};

it('accepts a preview build without variables', () => {
  expect(() => assertBuildEnvironment({ EAS_BUILD_PROFILE: 'preview' })).not.toThrow();
});

it('accepts an iOS production build without PLAY_LICENSE_KEY', () => {
  expect(() => assertBuildEnvironment(IOS_PRODUCTION_ENVIRONMENT)).not.toThrow();
});

it('rejects an Android production build without PLAY_LICENSE_KEY', () => {
  const environment = { ...IOS_PRODUCTION_ENVIRONMENT, EAS_BUILD_PLATFORM: 'android' };

  expect(() => assertBuildEnvironment(environment)).toThrow('PLAY_LICENSE_KEY');
});

it.each([undefined, '', 'example.com/privacy', 'http://example.com', 'https://'])(
  'rejects a production build whose PRIVACY_POLICY_URL is %p',
  (url) => {
    const environment = { ...IOS_PRODUCTION_ENVIRONMENT, PRIVACY_POLICY_URL: url };

    expect(() => assertBuildEnvironment(environment)).toThrow('PRIVACY_POLICY_URL');
  },
);
