import { Platform } from 'react-native';

/** VoiceOver does not announce the `tab` role. */
export const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
