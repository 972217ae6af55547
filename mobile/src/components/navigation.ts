import { type Href, router } from 'expo-router';

/** Shows one of the tabs, closing whatever was opened over them. */
export function openTab(href: Href): void {
  if (router.canDismiss()) router.dismissTo(href);
  else router.navigate(href);
}
