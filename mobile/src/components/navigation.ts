import { type Href, router, useNavigation } from 'expo-router';

/** Shows one of the tabs, closing whatever was opened over them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}

/** A page opened by its address has nothing behind it, and goes to `home` instead. */
export function goBack(home: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(home);
}

/** Closes the form of a record that has just been deleted, along with the record's own screen if that is behind it. */
export function useLeaveDeleted(ownRoute: string, home: Href): () => void {
  const navigation = useNavigation();
  return () => {
    const behind = navigation.getState()?.routes.slice(0, -1) ?? [];
    if (behind.at(-1)?.name !== ownRoute) goBack(home);
    else if (behind.length > 1) router.dismiss(2);
    else router.dismissTo(home);
  };
}
