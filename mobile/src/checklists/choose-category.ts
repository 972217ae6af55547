import { groupByCategory } from '@godwit/core/checklists';
import { checked, itemSchema } from '@godwit/core/records';

import { showMenu } from '@/components/menu';
import { askForText } from '@/components/questions';

type Category = string | null;

/** Offers the categories that these lines already use, none, or a new one. */
export function chooseCategory(
  lines: readonly { category: Category }[],
  chosen: Category,
  onChoose: (category: Category) => unknown,
): void {
  const categories = groupByCategory([...lines, { category: chosen }, { category: null }]).map(
    ({ category }) => category,
  );
  showMenu({
    title: 'Choose a category',
    actions: [
      ...categories.map((category) => ({
        label: category ?? 'No category',
        selected: category === chosen,
        onPress: () => onChoose(category),
      })),
      {
        label: 'New category',
        icon: 'plus',
        onPress: () =>
          askForText({
            title: 'New category',
            label: 'Name',
            example: 'Clothes',
            confirm: 'Use category',
            onSave: (typed) => onChoose(checked(itemSchema.shape.category, typed)),
          }),
      },
    ],
  });
}
