import { useNavigation, useRouter, type Href } from 'expo-router';

interface ScreenNavigation {
  openScreen: (href: Href) => void;
  replaceScreen: (href: Href) => void;
  closeScreen: () => void;
}

/** Navigates only while the calling screen is focused, so that a double tap navigates once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();
  const router = useRouter();

  function runIfFocused(navigate: () => void): void {
    if (navigation.isFocused()) {
      navigate();
    }
  }

  return {
    openScreen: (href) => runIfFocused(() => router.navigate(href)),
    replaceScreen: (href) => runIfFocused(() => router.replace(href)),
    closeScreen: () => runIfFocused(() => router.back()),
  };
}
