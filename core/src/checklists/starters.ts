import type { Template } from '../records/checklist.ts';

export type Starter = Pick<Template, 'name' | 'items'>;

const STARTERS: Record<string, Record<string, string[]>> = {
  'Carry-on weekend': {
    Papers: ['Passport', 'Boarding pass', 'Bank cards'],
    Clothes: ['Two changes of clothes', 'Light jacket', 'Comfortable shoes'],
    'Wash bag': ['Toothbrush and paste', 'Liquids under 100 ml', 'Medicines'],
    Tech: ['Phone charger', 'Headphones'],
  },
  'Long haul': {
    'Before you go': [
      'Check the visa rules',
      'Check your passport has six months left',
      'Buy travel insurance',
      'Download maps and films',
    ],
    'In the cabin': [
      'Passport',
      'Eye mask and ear plugs',
      'Empty water bottle',
      'Medicines',
      'A pen for landing cards',
      'A change of clothes',
    ],
    Tech: ['Plug adapter', 'Power bank', 'Chargers', 'eSIM or roaming'],
  },
  'Work trip': {
    'Before you go': ['Check in online', 'Set your out-of-office', 'Save the slides offline'],
    Papers: ['Passport', 'Office pass', 'An envelope for receipts'],
    Clothes: ['Smart outfit', 'Running kit'],
    Tech: ['Laptop and charger', 'Display adapter', 'Plug adapter'],
  },
};

/** Ready-made templates that a traveller can copy. */
export function starterTemplates(): Starter[] {
  return Object.entries(STARTERS).map(([name, groups]) => ({
    name,
    items: Object.entries(groups).flatMap(([category, texts]) => texts.map((text) => ({ text, category }))),
  }));
}
