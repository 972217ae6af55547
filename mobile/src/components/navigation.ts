import { type Href, router } from 'expo-router';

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
