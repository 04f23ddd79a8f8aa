export const FOOD_NAMES = ['Гречка', 'Свёкла', 'Творог 5%', 'Творог 9%', 'Чай'];

/** A query, and all that it finds among those foods, in order. */
export const QUERIES = [
  ['ГРЕЧ', ['Гречка']],
  ['свекла', ['Свёкла']],
  [' 5%  творог', ['Творог 5%']],
  ['чаи\u0306', ['Чай']],
  ['чаи', []],
  ['.*(', []],
];
