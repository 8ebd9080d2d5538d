import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { Newsreader_500Medium_Italic } from '@expo-google-fonts/newsreader/500Medium_Italic';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';
import { FONT_FAMILIES } from '../../constants/theme';
import { reportError } from '../../utils/common/reportError';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Figtree_400Regular,
  [FONT_FAMILIES.semibold]: Figtree_600SemiBold,
  [FONT_FAMILIES.serif]: Newsreader_500Medium,
  [FONT_FAMILIES.serifItalic]: Newsreader_500Medium_Italic,
  ...MaterialCommunityIcons.font,
};

/** Returns true once loading has ended. After a failure, text uses the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts(FONT_SOURCES);
  useEffect(() => {
    if (error) reportError(error);
  }, [error]);
  return isLoaded || error !== null;
}
