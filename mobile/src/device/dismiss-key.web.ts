/** Takes Escape while no dialog is open, until the function that it returns is called. */
export function onDismissKey(dismiss: () => void): () => void {
  const onKey = ({ key }: KeyboardEvent): void => {
    if (key === 'Escape' && !document.querySelector('[aria-modal]')) dismiss();
  };
  document.addEventListener('keydown', onKey);
  return () => document.removeEventListener('keydown', onKey);
}
