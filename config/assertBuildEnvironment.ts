function isHttpsUrl(text: string): boolean {
  return text.startsWith('https://') && URL.canParse(text);
}

/** Throws when a production build on EAS lacks a variable that the stores require. */
export function assertBuildEnvironment(environment: Record<string, string | undefined>): void {
  const {
    EAS_BUILD_PROFILE,
    EAS_BUILD_PLATFORM,
    PLAY_LICENSE_KEY,
    PRIVACY_POLICY_URL = '',
  } = environment;
  if (EAS_BUILD_PROFILE !== 'production') return;

  if (!isHttpsUrl(PRIVACY_POLICY_URL)) {
    throw new Error(`PRIVACY_POLICY_URL must be an https URL, but is "${PRIVACY_POLICY_URL}"`);
  }
  if (EAS_BUILD_PLATFORM === 'android' && !PLAY_LICENSE_KEY) {
    throw new Error('PLAY_LICENSE_KEY is not set, so this build could not verify a purchase');
  }
}
