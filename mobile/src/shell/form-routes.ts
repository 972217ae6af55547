/** A route whose name ends in `edit` or `add` is a form: a sheet on phones, and a dialog in a wide browser. */
export function isFormRoute({ name }: { name: string }): boolean {
  return /(edit|add)$/.test(name);
}
