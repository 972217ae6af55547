/** Blanks the page while its tab is out of sight. A browser may already have taken its picture of the tab by then. */
export function coverAppSwitcher(): () => void {
  const cover = (): void => void (document.body.style.opacity = document.hidden ? '0' : '');
  document.addEventListener('visibilitychange', cover);
  return () => {
    document.removeEventListener('visibilitychange', cover);
    document.body.style.opacity = '';
  };
}
